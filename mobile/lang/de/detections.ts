import type * as en from '../en'

export const detections: typeof en.detections = {
  title: 'Erkannte Verträge',
}
