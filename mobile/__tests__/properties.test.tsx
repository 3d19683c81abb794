import { fireEvent, screen } from '@testing-library/react-native'
import { page, refusal } from './support/fakeApi'
import { house, lease } from './support/landlord'
import { books } from './support/money'
import { press, renderApp, setOnline, type } from './support/renderApp'

describe('Property Detail', () => {
  it('shows the address and the month by category', async () => {
    const app = await renderApp('PropertyDetail', { params: { id: 'flat' }, answers: books })
    expect(screen.getByText('01099 Dresden')).toBeOnTheScreen()
    expect(screen.getByLabelText('Expenses')).toHaveTextContent(/−€1,000.00.*Interest−€300.00.*Principal−€700.00/u)
    await press(/Principal/)
    expect(app.currentRoute()?.params).toEqual({ month: '2026-12', propertyId: 'flat', flow: 'expenses', category: 'principal' })
    await press('Back')
    await press('Previous month')
    expect(screen.getByText('No transactions in November 2026.')).toBeOnTheScreen()
  })

  it('lists its own contracts, the ended ones apart, and its transactions', async () => {
    const former = { ...lease, id: 'former', counterparty: 'Emil Tannhoff', status: 'ended', endDate: '2024-12-31' }
    const elsewhere = { ...lease, id: 'elsewhere', counterparty: 'Katrin Wendeling', propertyId: 'flat' }
    const app = await renderApp('PropertyDetail', {
      params: { id: 'house' },
      answers: { ...books, listContracts: page([former, lease, elsewhere]) },
    })
    await press('Transactions', 'tab')
    expect(app.callsTo('listTransactions').at(-1)?.query.propertyId).toBe('house')
    await press('Contracts', 'tab')
    expect(screen.getAllByText(/Leases|Ended|Oltmann|Tannhoff|Wendeling/).map(({ props }) => props.children))
      .toEqual(['Leases', 'Mira Oltmann', 'Ended', 'Emil Tannhoff'])
    await press(/Mira Oltmann/)
    expect(app.currentRoute()).toMatchObject({ name: 'ContractForm', params: { id: 'lease' } })
  })

  it('sorts leases in unit order, with leases without a unit last', async () => {
    const leases = [null, 'Attic', 'Ground floor'].map((unit, index) => ({ ...lease, id: `lease-${index}`, counterparty: `Tenant ${index}`, unit }))
    await renderApp('PropertyDetail', { params: { id: 'house' }, answers: { ...books, listContracts: page(leases) } })
    await press('Contracts', 'tab')
    expect(screen.getAllByText(/^Tenant/).map(({ props }) => props.children)).toEqual(['Tenant 2', 'Tenant 1', 'Tenant 0'])
  })

  it('says so when the property has been deleted', async () => {
    await renderApp('PropertyDetail', { params: { id: 'sold' }, answers: books })
    expect(screen.getByText('This property is gone')).toBeOnTheScreen()
  })
})

describe('Property Form', () => {
  it('needs a name and distinct units, and drops a last unit that was left empty', async () => {
    const app = await renderApp('PropertyForm', { answers: { ...books, createProperty: house } })
    for (const [index, label] of ['Attic', 'Attic ', ''].entries()) {
      await press('Add a unit')
      await type(`Unit ${index + 1}`, label)
    }
    await press('Save')
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen()
    expect(screen.getByText('Each unit needs a label of its own.')).toBeOnTheScreen()

    await type('Name', ' Flat A ')
    await press('Remove unit 2')
    await press('Save')
    expect(app.callsTo('createProperty').map(({ body }) => body)).toEqual([{
      name: 'Flat A',
      street: null,
      postcode: null,
      city: null,
      units: ['Attic'],
    }])
    expect(app.currentRoute()?.name).toBe('Portfolio')
  })

  it('submits once when Save is pressed twice before the next render', async () => {
    const app = await renderApp('PropertyForm', { answers: { ...books, createProperty: house } })
    await type('Name', 'Flat A')
    fireEvent.press(screen.getByRole('button', { name: 'Save' }))
    await press('Save')
    expect(app.callsTo('createProperty')).toHaveLength(1)
  })

  it('sends an edited unit label as a rename', async () => {
    const app = await renderApp('PropertyForm', { params: { id: 'house' }, answers: { ...books, changeProperty: house } })
    await press('Remove unit 1')
    await type('Unit 1', 'Studio')
    await press('Save')
    expect(app.callsTo('changeProperty')[0]?.body).toMatchObject({ renamedUnits: [{ from: house.units[1], to: 'Studio' }] })
  })

  it('sends no rename when the last unit is removed and another is added', async () => {
    const app = await renderApp('PropertyForm', { params: { id: 'house' }, answers: { ...books, changeProperty: house } })
    await press(`Remove unit ${house.units.length}`)
    await press('Add a unit')
    await type(`Unit ${house.units.length}`, 'Studio')
    await press('Save')
    expect(app.callsTo('changeProperty')[0]?.body).toMatchObject({ renamedUnits: [] })
  })

  it('keeps what was typed when saving fails', async () => {
    const app = await renderApp('PropertyForm', { params: { id: 'house' }, answers: { ...books, changeProperty: refusal(503, 'Not now.') } })
    await type('City', 'Leipzig')
    await press('Save')
    expect(app.callsTo('changeProperty')[0]?.body).toMatchObject({ name: house.name, city: 'Leipzig', units: house.units })
    expect(screen.getByText('Not now.')).toBeOnTheScreen()
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Leipzig')
  })

  it('deletes only online, and only after asking', async () => {
    const app = await renderApp('PropertyDetail', { params: { id: 'house' }, answers: { ...books, deleteProperty: { ok: true } } })
    await press('Edit property')
    await setOnline(false)
    await press('Delete property')
    expect(screen.queryByText('Delete The old house?')).toBeNull()
    await setOnline(true)
    await press('Delete property')
    expect(app.callsTo('deleteProperty')).toEqual([])
    await press('Delete')
    expect(app.callsTo('deleteProperty')[0]?.params).toEqual({ id: 'house' })
    expect(app.currentRoute()?.name).toBe('Portfolio')
  })
})
