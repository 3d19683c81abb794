import { ConsentError } from '@mietfluss/types'
import { useEffect, useEffectEvent } from 'react'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { api } from '@/services/api'
import { consentRedirectUrl, visitConsentPage } from '@/services/consentPage'
import { changeDeviceState, type ConsentAttempt, deviceState } from '@/services/deviceState'
import { toast } from '@/utils/toast'
import { useConnections } from './useBooks'
import { useWrite, type Write } from './useWrite'

export type ConsentRequest = Omit<ConsentAttempt, 'knownRefs'> & { customerNumber?: string }

interface ConsentOptions {
  /** The error with which the screen was returned to. */
  returnedWith?: string
  /** The bank wants a customer number, or another one. */
  onNumberWanted?: (message: string, request: ConsentRequest) => void
  /** The owner has been at the bank's page. */
  onVisited?: () => void
}

/** Takes the owner to a bank's consent page, for a new connection or a renewal, and offers to try again if that fails. */
export const useConsent = ({ returnedWith, onNumberWanted, onVisited }: ConsentOptions): Write<ConsentRequest, unknown> => {
  const navigation = useNavigation()
  const { data: connections = [] } = useConnections()

  const offerRetry = (error: string | undefined, retry?: () => unknown): void => {
    const message = t(`banks.consent.${ConsentError.catch('refused').parse(error)}`)
    return retry ? toast.retry(message, retry) : toast.error(message)
  }

  const visit = useWrite(async ({ bankId, connectionId, customerNumber }: ConsentRequest) => {
    // False for a retry from a toast, which can be tapped on any screen.
    const wasFocused = navigation.isFocused()
    const body = { redirectUrl: consentRedirectUrl(), customerNumber }
    const { consentUrl } = await (connectionId
      ? api.renewConnection({ params: { id: connectionId }, body })
      : api.startConsent({ body: { ...body, bankId } }))
    if (wasFocused && !navigation.isFocused()) {
      return null
    }
    await changeDeviceState({ consentAttempt: { bankId, connectionId, knownRefs: connections.map(({ providerRef }) => providerRef) } })
    return visitConsentPage(consentUrl)
  }, {
    refresh: false,
    onDone: onVisited,
    onError: ({ fields: { customerNumber } }, request) => {
      if (customerNumber) {
        onNumberWanted?.(customerNumber, request)
      }
      return Boolean(customerNumber && onNumberWanted)
    },
  })

  const run = async (request: ConsentRequest): Promise<void> => {
    const outcome = await visit.run(request)
    if (outcome?.code) {
      navigation.navigate('ConsentReturn', outcome)
    } else if (outcome) {
      offerRetry(outcome.error, () => run(request))
    }
  }

  const tell = useEffectEvent((error: string) => {
    const attempt = deviceState().consentAttempt
    offerRetry(error, attempt && (() => run(attempt)))
    navigation.setParams({ consentError: undefined })
  })
  useEffect(() => {
    if (returnedWith) {
      tell(returnedWith)
    }
  }, [returnedWith])

  return { ...visit, run }
}
