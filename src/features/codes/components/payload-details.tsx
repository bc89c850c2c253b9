import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContactEntry } from '../../../lib/codes';
import { Column, SPACING, Text, useFormatter } from '../../../ui';
import { getPayloadTitle, type PayloadTitle } from '../domain/describe-payload';
import { formatCoordinates } from '../domain/formats/geo';
import type { Payload } from '../domain/payload';
import { useIsolate } from '../hooks/use-isolate';

const MAX_HEADLINE_TEXT_LENGTH = 60;

interface Field extends PayloadTitle {
  label: string;
}

type JoinDetails = ReturnType<typeof useFormatter>['joinDetails'];

function getSubtitle(payload: Payload, joinDetails: JoinDetails): PayloadTitle {
  switch (payload.kind) {
    case 'url':
      return { text: payload.url, isLeftToRight: true };
    case 'contact': {
      const organization = payload.name === '' ? '' : payload.organization;
      return { text: joinDetails(payload.jobTitle, organization), isLeftToRight: false };
    }
    case 'location': {
      const { coordinates, label } = payload;
      const text = label === '' || coordinates === null ? '' : formatCoordinates(coordinates, ', ');
      return { text, isLeftToRight: true };
    }
    case 'otp':
      return { text: payload.issuer === '' ? '' : payload.account, isLeftToRight: false };
    default:
      return { text: '', isLeftToRight: false };
  }
}

function listFields(payload: Payload, t: TFunction<'codes'>, joinDetails: JoinDetails): Field[] {
  const toTextField = (label: string, text: string) => ({ label, text, isLeftToRight: false });
  const toEntryFields = (name: 'phone' | 'email' | 'website' | 'address', list: ContactEntry[]) =>
    list.map(({ value, label }) => ({
      label: joinDetails(t(`result.fields.${name}`), label && t(`result.labels.${label}`)),
      text: value,
      isLeftToRight: name !== 'address',
    }));

  switch (payload.kind) {
    case 'wifi': {
      const hiddenText = payload.isHidden ? t('creator.hidden') : null;
      const securityText = joinDetails(t(`security.${payload.security}`), hiddenText);
      return [
        { label: t('result.fields.password'), text: payload.password, isLeftToRight: true },
        toTextField(t('result.fields.security'), securityText),
      ];
    }
    case 'contact':
      return [
        ...toEntryFields('phone', payload.phones),
        ...toEntryFields('email', payload.emails),
        ...toEntryFields('website', payload.websites),
        ...toEntryFields('address', payload.addresses),
        toTextField(t('result.fields.note'), payload.note),
      ];
    case 'email':
      return [
        toTextField(t('result.fields.subject'), payload.subject),
        toTextField(t('result.fields.message'), payload.body),
      ];
    case 'sms':
      return [toTextField(t('result.fields.message'), payload.body)];
    default:
      return [];
  }
}

/** The content of a code. A link leads with its host, which is never truncated. */
export function PayloadDetails({ payload }: { payload: Payload }) {
  const { t } = useTranslation('codes');
  const { joinDetails } = useFormatter();
  const isolate = useIsolate();

  if (payload.kind === 'text') {
    const variant = payload.text.length > MAX_HEADLINE_TEXT_LENGTH ? 'body' : 'title';
    return (
      <Text selectable variant={variant} style={styles.freeText}>
        {payload.text}
      </Text>
    );
  }
  const title =
    payload.kind === 'url' ? { text: payload.host, isLeftToRight: true } : getPayloadTitle(payload);
  const subtitle = getSubtitle(payload, joinDetails);
  const fields = listFields(payload, t, joinDetails).filter(({ text }) => text !== '');
  return (
    <Column gap={SPACING.md}>
      <Column gap={2}>
        {title.text !== '' && <Text variant="title">{isolate(title)}</Text>}
        {subtitle.text !== '' && (
          <Text variant="subhead" color="textSecondary" numberOfLines={6}>
            {isolate(subtitle)}
          </Text>
        )}
      </Column>
      {fields.map((field, index) => (
        <Column key={index}>
          <Text variant="footnote" color="textSecondary">
            {field.label}
          </Text>
          <Text weight="500">{isolate(field)}</Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ freeText: { writingDirection: 'auto' } });
