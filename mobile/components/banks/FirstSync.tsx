import type { Connection } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, ErrorState, Notice, StatusChip } from '@/components'
import { useSyncNow } from '@/hooks/useSyncNow'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { syncFailureOf, syncReading } from '@/utils/reading'
import { BankHeading } from './BankHeading'
import { ReadingView } from './ReadingView'

interface FirstSyncProps {
  connection: Connection
}

export const FirstSync = ({ connection }: FirstSyncProps): ReactNode => {
  const { bankName, sample, status, daysLeft, syncing, problem } = connection
  const navigation = useNavigation()
  const sync = useSyncNow(connection)
  const failure = syncFailureOf(connection)
  const retry = status === 'expired' ? () => navigation.popTo('ConnectBank') : sync.run

  return failure ? (
    <ErrorState title={t('banks.sync.failed')} message={failure} onRetry={retry}>
      <Button mode="tonal" icon="file-upload-outline" label={t('statements.title')} onPress={() => navigation.replace('ImportStatement')} />
    </ErrorState>
  ) : (
    <ReadingView {...syncReading(connection)}>
      <BankHeading
        name={bankName}
        sample={sample}
        detail={t('banks.daysLeft', { count: daysLeft })}
        status={!syncing && <StatusChip status={status} />}
      />
      {problem && !syncing && <Notice tone="warning" message={problem.message} action={{ label: t('common.retry'), onPress: retry }} />}
    </ReadingView>
  )
}
