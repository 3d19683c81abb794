import type { Language } from '@mietfluss/types'
import escapeHtml from 'escape-html'
import type { BankSetup, SandboxAccount } from './BankSetup'
import type { SandboxConsent } from './state'

const TEXTS = {
  en: {
    locale: 'en-GB',
    sample: 'Sample bank: all accounts and people here are invented.',
    title: 'Allow Mietfluss to read these accounts?',
    scope: (until: string) => `Mietfluss may read balances and transactions until ${until}. It cannot move money.`,
    login: 'A real bank would ask you to sign in first.',
    approve: 'Approve',
    refuse: 'Refuse',
    cancel: 'Cancel',
  },
  de: {
    locale: 'de-DE',
    sample: 'Beispielbank: Alle Konten und Personen hier sind erfunden.',
    title: 'Darf Mietfluss diese Konten lesen?',
    scope: (until: string) => `Mietfluss darf Kontostände und Umsätze bis zum ${until} lesen und kann kein Geld bewegen.`,
    login: 'Bei einer echten Bank würden Sie sich zuerst anmelden.',
    approve: 'Zustimmen',
    refuse: 'Ablehnen',
    cancel: 'Abbrechen',
  },
}

const STYLE = `
  html { color-scheme: light dark }
  :root { --ground: #f4f6f5; --panel: #fff; --ink: #14211d; --soft: #4f5f59; --line: #d5ddda; --brand: #12695a; --on-brand: #fff }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #0f1614; --panel: #19231f; --ink: #ecf2ef; --soft: #a7b6b0; --line: #33423c; --brand: #7ad6c0; --on-brand: #06251e }
  }
  * { box-sizing: border-box; margin: 0 }
  body { background: var(--ground); color: var(--ink); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  header p { padding: 12px max(20px, 50% - 220px) }
  .bank { background: #12695a; color: #fff; font-size: 20px; font-weight: 600; line-height: 36px }
  .sample { background: #ffefcf; color: #6b4100; font-size: 14px }
  main { display: grid; gap: 16px; margin: auto; max-width: 480px; padding: 24px 20px }
  h1 { font-size: 24px; line-height: 1.25 }
  ul { background: var(--panel); border: 1px solid var(--line); border-radius: 8px; list-style: none; padding: 0 16px }
  li { display: grid; padding: 12px 0 }
  li + li { border-top: 1px solid var(--line) }
  small { color: var(--soft); font-size: 14px }
  form { display: grid; gap: 10px; margin-top: 8px }
  button {
    background: none; border: 1px solid transparent; border-radius: 8px; color: var(--brand);
    cursor: pointer; font: inherit; font-weight: 600; min-height: 52px
  }
  button:active { opacity: .7 }
  [value=approve] { background: var(--brand); color: var(--on-brand) }
  [value=refuse] { border-color: var(--brand) }`

const accountRow = ({ name, iban }: SandboxAccount): string =>
  `<li><b>${escapeHtml(String(name ?? ''))}</b><small>${escapeHtml(String(iban ?? '').replace(/.{4}/g, '$& '))}</small></li>`

export const consentPage = (bank: BankSetup, consent: SandboxConsent, language: Language): string => {
  const texts = TEXTS[language]
  const until = new Date(consent.validUntil).toLocaleDateString(texts.locale, { dateStyle: 'long', timeZone: 'UTC' })
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${escapeHtml(bank.name)}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header><p class="bank">${escapeHtml(bank.name)}</p><p class="sample">${texts.sample}</p></header>
  <main>
    <h1>${texts.title}</h1>
    <ul>${bank.accounts().map(accountRow).join('')}</ul>
    <p>${texts.scope(until)}</p>
    <small>${texts.login}</small>
    <form method="post">
      <button name="decision" value="approve">${texts.approve}</button>
      <button name="decision" value="refuse">${texts.refuse}</button>
      <button name="decision" value="cancel">${texts.cancel}</button>
    </form>
  </main>
</body>
</html>`
}
