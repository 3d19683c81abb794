export const rent = {
  title: 'Rent',
}
