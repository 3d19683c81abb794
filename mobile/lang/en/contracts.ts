export const contracts = {
  title: 'Contract',
}
