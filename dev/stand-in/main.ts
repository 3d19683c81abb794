import { startStandIn } from './startStandIn'

const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
const standIn = await startStandIn(process.env)
console.log(`The stand-in is ready at ${standIn.url}`)
await stopped
await standIn.close()
process.exit(0)
