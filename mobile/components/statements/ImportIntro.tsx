import type { Account } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Intro, Notice, Point, RowCard } from '@/components'
import { STATEMENT_LIMIT } from '@/hooks/useStatementImport'
import { t } from '@/lang/i18n'
import { dataReachOf } from '@/utils/accounts'
import { Bridge } from '../onboarding/Bridge'

const POINTS = [['formats', 'file-table-outline'], ['overlap', 'check-all'], ['undo', 'undo']] as const

interface ImportIntroProps {
  /** The account whose history is to be added to. */
  account?: Account
}

export const ImportIntro = ({ account }: ImportIntroProps): ReactNode => (
  <>
    <Intro headline={t('statements.headline')} text={t('statements.intro')}>
      <Bridge from="file-document-outline" through="arrow-right" />
    </Intro>
    {account && (
      <Notice icon="history" title={t('statements.forAccount', { iban: account.ibanMasked })} message={dataReachOf(account)} />
    )}
    <RowCard>
      {POINTS.map(([point, icon]) => (
        <Point
          key={point}
          icon={icon}
          title={t(`statements.points.${point}.title`)}
          text={t(`statements.points.${point}.text`, STATEMENT_LIMIT)}
        />
      ))}
    </RowCard>
  </>
)
