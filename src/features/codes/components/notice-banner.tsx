import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui';
import { useCodesService } from '../hooks/use-codes-service';
import type { Notice } from '../hooks/notice';

export function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation(['codes', 'common']);
  const { photoSavePermission } = useCodesService();
  const text = { title: t(`notices.${notice}.title`), message: t(`notices.${notice}.message`) };
  switch (notice) {
    case 'wifiAdded':
    case 'pngSaved':
      return <Banner {...text} tint="success" icon={CircleCheck} />;
    case 'otpLive':
    case 'otpRemoved':
      return <Banner {...text} tint="codes" icon={ShieldCheck} />;
    case 'pngDenied':
      return (
        <Banner
          {...text}
          action={{ label: t('common:openSettings'), onPress: photoSavePermission.openSettings }}
        />
      );
    default:
      return <Banner {...text} />;
  }
}
