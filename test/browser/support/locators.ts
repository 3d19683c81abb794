import type { Locator, Page } from '@playwright/test'

export type Scope = Page | Locator
export type TextMatcher = string | RegExp

export const getButton = (scope: Scope, name: TextMatcher) => scope.getByRole('button', { name, exact: true })
export const getCard = (scope: Scope, name: TextMatcher) => scope.getByRole('group', { name, exact: true })
export const getDialog = (scope: Scope, name: TextMatcher) => scope.getByRole('dialog', { name, exact: true })
export const getField = (scope: Scope, name: TextMatcher) => scope.getByRole('textbox', { name, exact: true })
export const getHeading = (scope: Scope, name: TextMatcher) => scope.getByRole('heading', { name, exact: true })
export const getPicker = (scope: Scope, name: TextMatcher) => scope.getByRole('combobox', { name, exact: true })

/** Matches toasts and field validation errors. */
export const getAlert = (scope: Scope, hasText: TextMatcher) => scope.getByRole('alert').filter({ hasText })

/** Matches visible text only: inactive screens of the navigation stack stay in the DOM. */
export const getText = (scope: Scope, text: TextMatcher) => scope.getByText(text).filter({ visible: true })

/** A row's accessible name is "counterparty, amount, date, categories, property". */
export const getTransactionRows = (scope: Scope) => getButton(scope, /€.*, \d+ \w+ \d{4}, /)
