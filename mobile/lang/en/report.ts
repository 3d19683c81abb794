export const report = {
  title: 'Yearly report',
}
