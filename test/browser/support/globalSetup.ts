import { buildWeb } from '../../../scripts/buildWeb'

/** Builds the web app once. Workers inherit `MIETFLUSS_WEB_DIR` and pass it to their stand-in. */
const prepareWebBuild = async () => {
  process.env.MIETFLUSS_WEB_DIR ??= await buildWeb(process.env.MIETFLUSS_PUSH_GATEWAY)
}

export default prepareWebBuild
