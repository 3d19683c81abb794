import type { Rule } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, CategoryChip, Chip, IconButton, Text } from '@/components'
import { contractOptions } from '@/components/transactions/options'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useProperties } from '@/hooks/useBooks'
import { useLinkableContracts } from '@/hooks/useTransactions'
import { useWrite } from '@/hooks/useWrite'
import { dotted } from '@/lang/format'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { layout, space } from '@/theme'
import { propertyNameOf } from '@/utils/propertyWords'
import { counted } from '@/utils/reading'
import { partyName } from '@/utils/transactionFeed'

interface RuleCardProps {
  rule: Rule
}

export const RuleCard = ({ rule }: RuleCardProps): ReactNode => {
  const { id, reference, incoming, transactionCount, category, propertyId, contractId, repair } = rule
  const { data: properties = [] } = useProperties()
  const contract = contractOptions(useLinkableContracts(), contractId ?? null).find(({ value }) => value === contractId)
  const name = partyName(rule)
  const deletion = useWrite(() => api.deleteRule({ params: { id } }), { success: t('rules.deleted') })
  const askToDelete = useAskFirst(
    { title: t('rules.deleteTitle'), message: t('rules.deleteMessage', { name }), confirmLabel: t('common.delete') },
    deletion.run,
  )

  return (
    <Card dense aria-label={name}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="titleMedium">{name}</Text>
          <Text variant="bodySmall" muted>
            {dotted(t(incoming ? 'rules.incoming' : 'rules.outgoing'), t('transactions.count', counted(transactionCount)), reference)}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          label={t('rules.delete', { name })}
          disabled={deletion.busy}
          onPress={askToDelete}
          style={styles.delete}
        />
      </View>
      <View style={[layout.row, styles.chips]}>
        {category && <CategoryChip category={category} />}
        {repair !== undefined && <Chip color="onSurface" icon="hammer-wrench" label={t(repair ? 'rules.repair' : 'rules.noRepair')} />}
        {propertyId !== undefined && <Chip color="onSurface" icon="home-outline" label={propertyNameOf([propertyId], properties)} />}
        {contract && <Chip color="onSurface" icon="file-sign" label={contract.label} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  delete: { marginVertical: -space.xs, marginRight: -space.md },
  chips: { flexWrap: 'wrap', gap: space.xs },
})
