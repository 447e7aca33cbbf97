import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import Avatar from '../../components/account/Avatar.jsx';
import NameField, { useNameForm } from '../../components/account/NameField.jsx';
import ActionButton from '../../components/ActionButton.jsx';
import BottomSheet from '../../components/BottomSheet.jsx';
import Notice from '../../components/Notice.jsx';
import TextLink from '../../components/TextLink.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { pickPhoto } from '../../state/photos.js';
import { useUpdateProfile } from '../../state/profile.js';
import { showToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';

export default function EditProfileSheet({ member, onClose }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { control, handleSubmit } = useNameForm(member.displayName);
  // undefined keeps the current avatar, and null removes it.
  const [photo, setPhoto] = useState();
  const previewUrl = photo === undefined ? member.avatarUrl : photo?.uri;
  const photoPicker = useMutation({
    mutationFn: pickPhoto,
    onSuccess: (pickedPhoto) => pickedPhoto && setPhoto(pickedPhoto),
  });
  const updateProfile = useUpdateProfile();
  const error = updateProfile.error ?? photoPicker.error;

  function handleSaved() {
    onClose();
    showToast(t('profile.updated'));
  }

  const submitProfile = handleSubmit(({ displayName }) =>
    updateProfile.mutate({ displayName, photo }, { onSuccess: handleSaved }),
  );

  return (
    <BottomSheet isOpen title={t('profile.edit')} onClose={onClose}>
      <View style={styles.photoRow}>
        <Avatar name={member.displayName} imageUrl={previewUrl} size={88} />
        <View style={styles.photoActions}>
          <TextLink
            label={previewUrl ? t('community.changePhoto') : t('community.addPhoto')}
            disabled={photoPicker.isPending}
            onPress={photoPicker.mutate}
          />
          {Boolean(previewUrl) && (
            <TextLink label={t('profile.removePhoto')} onPress={() => setPhoto(null)} />
          )}
        </View>
      </View>
      <NameField control={control} onSubmitEditing={submitProfile} />
      {error && <Notice tone="error">{translateError(error)}</Notice>}
      <ActionButton
        label={t('profile.saveChanges')}
        isLoading={updateProfile.isPending}
        onPress={submitProfile}
        style={styles.saveButton}
      />
    </BottomSheet>
  );
}

const useStyles = createStyleHook(() => ({
  photoRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  photoActions: { flex: 1 },
  saveButton: { marginTop: 8 },
}));
