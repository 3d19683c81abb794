import { UserChange } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { ConfirmDialog, Icon, OwnerAvatar, Row, RowCard, TextField } from '@/components'
import { useRoomForIcon } from '@/hooks/useCramped'
import { useUser } from '@/hooks/useDeviceState'
import { changeUser } from '@/hooks/useOwner'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { blockedOffline, useWrite } from '@/hooks/useWrite'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'

interface NameDialogProps {
  onClose: () => void
}

const NameDialog = ({ onClose }: NameDialogProps): ReactNode => {
  const { name, email } = useUser()
  const form = useSchemaForm(UserChange, { name: name ?? '' })
  const save = useWrite(changeUser, { form, refresh: false, onDone: onClose })
  const submit = form.handleSubmit(save.run)
  return (
    <ConfirmDialog
      title={t('settings.profile.title')}
      message={email}
      confirmLabel={t('common.save')}
      busy={save.busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('settings.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  )
}

export const Profile = (): ReactNode => {
  const { name, email, createdAt } = useUser()
  const [editing, setEditing] = useState(false)
  const since = t('settings.profile.memberSince', { month: formatMonth(createdAt) })
  return (
    <>
      <RowCard>
        <Row
          left={useRoomForIcon() && <OwnerAvatar size={48} />}
          title={name ?? email}
          detail={name ? `${email}\n${since}` : since}
          right={<Icon name="pencil-outline" />}
          chevron={false}
          accessibilityHint={t('common.edit')}
          onPress={() => setEditing(!blockedOffline())}
        />
      </RowCard>
      {editing && <NameDialog onClose={() => setEditing(false)} />}
    </>
  )
}
