export const consentRedirectUrl = (): string => `${window.location.origin}/app/consent`

/** The whole page goes to the bank, because a bank's Cross-Origin-Opener-Policy would cut a pop-up off from the app. */
export const visitConsentPage = async (consentUrl: string): Promise<null> => {
  window.location.assign(consentUrl)
  return null
}
