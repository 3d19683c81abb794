import type * as en from '../en'

export const rules: typeof en.rules = {
  title: 'Regeln',
  intro: 'Eine Regel ordnet ähnliche Umsätze zu, auch künftige. Was Sie bei einem einzelnen Umsatz wählen, geht weiterhin vor.',
  incoming: 'Eingang',
  outgoing: 'Ausgang',
  repair: 'Reparatur',
  noRepair: 'Keine Reparatur',
  delete: 'Regel für %{name} löschen',
  deleteTitle: 'Diese Regel löschen?',
  deleteMessage: 'Umsätze mit %{name} werden wieder automatisch zugeordnet, außer denen, die Sie selbst geändert haben.',
  deleted: 'Regel gelöscht.',
  emptyTitle: 'Noch keine Regeln',
  emptyMessage: 'Wenn Sie einen Umsatz korrigieren, können Sie die Änderung auf ähnliche und künftige anwenden. Diese Regeln stehen dann hier.',
  homes: {
    title: 'Ihr eigenes Zuhause',
    detail: 'Zahlungen für diese Adresse gelten als privat',
    remove: '%{street} als eigenes Zuhause entfernen',
    removeTitle: 'Nicht Ihr eigenes Zuhause?',
    removeMessage: 'Zahlungen für %{street} werden neu zugeordnet. Eventuell fragen wir erneut nach der Adresse.',
    confirm: 'Entfernen',
    removed: 'Adresse entfernt.',
  },
}
