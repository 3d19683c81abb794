export const detections = {
  title: 'Detections',
}
