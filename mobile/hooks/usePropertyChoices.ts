import type { Option } from '@/components'
import { t } from '@/lang/i18n'
import { NEW_PROPERTY } from '@/utils/detections'
import { usePropertyOptions } from './usePropertyOptions'

/** The owner's properties, and the one that could be made of a suggestion's address. */
export const usePropertyChoices = (address?: string | null): Option<string | null>[] =>
  [...usePropertyOptions(), ...(address ? [{ value: NEW_PROPERTY, label: t('detections.address.asNew', { address }) }] : [])]
