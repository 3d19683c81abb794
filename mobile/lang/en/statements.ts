export const statements = {
  title: 'Import a statement',
}
