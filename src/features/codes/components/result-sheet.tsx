import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeFormat, ScannedCode } from '../../../lib/codes';
import {
  BottomSheet,
  Button,
  Column,
  IconButton,
  IconTile,
  Row,
  SPACING,
  Text,
  useFormatter,
} from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { parsePayload } from '../domain/parse-payload';
import type { Payload } from '../domain/payload';
import type { Notice } from '../hooks/notice';
import { useIsolate } from '../hooks/use-isolate';
import { usePrimaryAction } from '../hooks/use-primary-action';
import { KIND_ICONS } from './kind-icons';
import { NoticeBanner } from './notice-banner';
import { PayloadDetails } from './payload-details';
import { ResultActions } from './result-actions';
import { ResultCode } from './result-code';

/** These names are the same in both languages. */
const FORMAT_NAMES: Record<Exclude<CodeFormat, 'qr'>, string> = {
  datamatrix: 'Data Matrix',
  aztec: 'Aztec',
  pdf417: 'PDF417',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
  code39: 'Code 39',
  code93: 'Code 93',
  code128: 'Code 128',
  itf14: 'ITF',
  codabar: 'Codabar',
};

function getWarning(payload: Payload, { hasAction }: { hasAction: boolean }): Notice | null {
  switch (payload.kind) {
    case 'url':
      return payload.warning;
    case 'otp':
      return hasAction ? 'otpLive' : 'otpRemoved';
    case 'wifi':
      return hasAction ? null : 'wifiManual';
    default:
      return null;
  }
}

interface ResultSheetProps {
  /** For a new scan this is the complete content, which can hold a secret that `record` omits. */
  code: ScannedCode;
  record: CodeRecord | null;
  /** Follows the name of the symbology, as in "QR code · Saved to history". */
  detail: string;
  showsCode?: boolean;
  onDelete?: () => void;
  onClose: () => void;
}

export function ResultSheet({ code, record, detail, onClose, ...props }: ResultSheetProps) {
  const { t } = useTranslation(['codes', 'common']);
  const { joinDetails } = useFormatter();
  const [notice, setNotice] = useState<Notice | null>(null);
  const payload = parsePayload(code.content, code.format);
  const primaryAction = usePrimaryAction(payload, setNotice);
  const warning = getWarning(payload, { hasAction: primaryAction !== null });
  const kindName = t(`kinds.${payload.kind}`);
  const formatName = code.format === 'qr' ? t('qrCode') : FORMAT_NAMES[code.format];
  const isolate = useIsolate();

  return (
    <BottomSheet accessibilityLabel={kindName} onClose={onClose}>
      <Row gap={SPACING.md}>
        <IconTile icon={KIND_ICONS[payload.kind]} tint="codes" size={44} />
        <Column isFlexible>
          <Text role="heading" variant="headline">
            {kindName}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {joinDetails(
              isolate({ text: formatName, isLeftToRight: code.format !== 'qr' }),
              detail,
            )}
          </Text>
        </Column>
        <IconButton variant="neutral" icon={X} label={t('common:done')} onPress={onClose} />
      </Row>
      <PayloadDetails payload={payload} />
      <Column gap={10}>
        {warning !== null && <NoticeBanner notice={warning} />}
        {notice !== null && <NoticeBanner notice={notice} />}
        {primaryAction !== null && <Button {...primaryAction} />}
        <ResultActions
          payload={payload}
          record={record}
          onDelete={props.onDelete}
          showNotice={setNotice}
        />
      </Column>
      {props.showsCode && payload.kind !== 'otp' && <ResultCode code={code} />}
    </BottomSheet>
  );
}
