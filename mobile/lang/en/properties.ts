export const properties = {
  title: 'Property',
}
