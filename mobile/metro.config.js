const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
const otherPushGateway = process.env.MIETFLUSS_PUSH_GATEWAY

if (otherPushGateway) {
  config.resolver.resolveRequest = (context, name, platform) => (name === '@/services/push/gateway'
    ? { type: 'sourceFile', filePath: path.resolve(__dirname, otherPushGateway) }
    : context.resolveRequest(context, name, platform))
}

module.exports = config
