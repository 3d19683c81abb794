// Its dependency signal-exit adds a property to `process`. Jest throws if that happens during an import of `node:process`.
import 'proper-lockfile'
