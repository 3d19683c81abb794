import type { ReactNode } from 'react'
import { CardsSkeleton, type HeaderProps, Layout, Loaded } from '@/components'
import { type KnownTransaction, useTransaction } from '@/hooks/useTransactions'

interface WithTransactionProps extends HeaderProps {
  id: string
  children: (transaction: KnownTransaction) => ReactNode
}

/** Stands in for a screen until its transaction is known. */
export const WithTransaction = ({ id, children, ...header }: WithTransactionProps): ReactNode => {
  const query = useTransaction(id)
  return query.data
    ? children(query.data)
    : <Layout {...header}><Loaded queries={[query]} skeleton={<CardsSkeleton count={2} body={120} />}>{children}</Loaded></Layout>
}
