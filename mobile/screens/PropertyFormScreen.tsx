import type { ReactNode } from 'react'
import { PropertyForm } from '@/components/properties/PropertyForm'
import { WithProperty } from '@/components/properties/WithProperty'
import type { ScreenProps } from '@/navigation/routes'

export const PropertyFormScreen = ({ route: { params } }: ScreenProps<'PropertyForm'>): ReactNode =>
  params?.id ? <WithProperty id={params.id}>{(property) => <PropertyForm property={property} />}</WithProperty> : <PropertyForm />
