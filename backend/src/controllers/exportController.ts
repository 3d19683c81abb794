import { createExportStream } from '../services/user/exportData'
import type { Controller } from './Controller'
import { presentConnection } from './presentConnection'
import { contractPresenter, presentSuggestion } from './presentContract'
import { presentUser } from './presentUser'

export const exportData: Controller<'exportData'> = async ({ context, owner, language }) => ({
  fileName: `mietfluss-${context.clock.today()}.json`,
  content: await createExportStream(owner, {
    presentUser,
    presentConnection: (row) => presentConnection(row, context, language),
    presentSuggestion,
    createContractPresenter: contractPresenter,
  }),
})
