export { deriveChanges } from '../services/books/deriveChanges'
