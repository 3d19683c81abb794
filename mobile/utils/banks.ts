import type { Bank } from '@mietfluss/types'
import { dotted } from '@/lang/format'
import { t } from '@/lang/i18n'
import { brand } from '@/theme'

/** The same for a name wherever it shows. */
export const bankColor = (name: string): string | undefined =>
  brand.banks[[...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9973, 0) % brand.banks.length]

/** `BLZ 920 550 10 · ELFBDE81`, and the city where the name does not tell it, since many banks share a name. */
export const bankDetail = ({ name, blz, bic, city }: Bank): string => dotted(
  blz && t('banks.blz', { blz: blz.replace(/^(\d{3})(\d{3})(\d{2})$/, '$1 $2 $3') }),
  bic?.replace(/XXX$/, ''),
  city && !name.includes(city) && city,
)
