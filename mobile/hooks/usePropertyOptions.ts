import type { Option } from '@/components/pickers/types'
import { t } from '@/lang/i18n'
import { useProperties } from './useBooks'

/** Returns the "No property" option, followed by the owner's properties. */
export const usePropertyOptions = (): Option<string | null>[] => {
  const { data: properties = [] } = useProperties()
  return [{ value: null, label: t('common.noProperty') }, ...properties.map(({ id, name }) => ({ value: id, label: name }))]
}
