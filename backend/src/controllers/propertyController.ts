import type { Property } from '@mietfluss/types'
import type { PropertyRow } from '../models/Property'
import * as addresses from '../services/addresses'
import { getCashFlow } from '../services/cashFlow'
import * as properties from '../services/properties'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'

const present = ({ _id, userId, name, street, postcode, city, units, createdAt }: PropertyRow): Property =>
  ({ id: _id, userId, name, street, postcode, city, units, createdAt: createdAt.toISOString() })

export const list: Controller<'listProperties'> = async ({ owner, query }) => pageFrom((await properties.listProperties(owner)).map(present), query)

export const create: Controller<'createProperty'> = ({ owner, body, idempotency }) => properties.createProperty(owner, body, idempotency).then(present)

export const change: Controller<'changeProperty'> = ({ owner, params, body }) => properties.changeProperty(owner, params.id, body).then(present)

export const remove: Controller<'deleteProperty'> = ({ owner, params }) => properties.deleteProperty(owner, params.id).then(done)

export const cashFlow: Controller<'getCashFlow'> = ({ owner, query }) => getCashFlow(owner, query)

export const answerAddress: Controller<'answerAddress'> = ({ owner, body }) => addresses.answerAddress(owner, body)

export const listHomes: Controller<'listHomes'> = async ({ owner, query }) =>
  pageFrom((await owner.homes.find({}, { sort: { _id: 1 } })).map(({ _id, street }) => ({ id: _id, street })), query)

export const removeHome: Controller<'deleteHome'> = ({ owner, params }) => addresses.deleteHome(owner, params.id).then(done)
