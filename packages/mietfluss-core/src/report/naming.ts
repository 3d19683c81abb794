import type { Language, YearlyReport } from '@mietfluss/types'
import { noteTexts } from './noteTexts'

const TEXTS: Record<Language, { title: string, allProperties: string }> = {
  en: { title: 'Yearly report', allProperties: 'All properties' },
  de: { title: 'Jahresbericht', allProperties: 'Alle Immobilien' },
}

export const formatReportTitle = ({ year }: YearlyReport, language: Language): string => `${TEXTS[language].title} ${year}`

/** Returns the name of the report's property, or the label for all properties if `propertyId` is null. */
export const formatReportScope = ({ propertyId, properties }: YearlyReport, language: Language): string =>
  properties.find((property) => property.propertyId === propertyId)?.name ?? TEXTS[language].allProperties

/** The base name contains only letters, digits and hyphens, so it is valid in any file system and URI. */
export const buildReportFileName = (report: YearlyReport, language: Language, extension: 'pdf' | 'csv'): string => {
  const sampleSuffix = report.sample ? noteTexts[language].remarks.sample : ''
  const words = ['Mietfluss', formatReportTitle(report, language), formatReportScope(report, language), sampleSuffix]
    .flatMap((part) => part.match(/[\p{L}\p{N}]+/gu) ?? [])
  return `${words.join('-')}.${extension}`
}
