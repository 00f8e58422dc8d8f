import { useState } from 'react';
import { deriveTemplate } from '../../domain/messages/deriveTemplate';
import { fillTemplate } from '../../domain/messages/templates';
import { getTemplateId } from '../../domain/records';
import { useBusiness } from '../../hooks/useBook';
import { usePhoneticEncoder } from '../../hooks/usePhoneticEncoder';
import {
  getMessageTranslator,
  getStandardTemplate,
} from '../../i18n/messageLanguages';
import { getReminderValues } from '../../i18n/reminderMessage';
import { useToday } from '../../store/today';
import type { Reminder, ReminderTone } from './readReminder';

interface ReminderDraft {
  message: string;
  setMessage(text: string): void;
  /** Whether the edit can become the template. Undefined while there is no edit. */
  canKeep?: boolean;
  /** The template to save when the message is opened. */
  keptTemplate?: string;
  setIsKept(isKept: boolean): void;
}

const NO_PARTIES = [] as const;

/** One customer's message, and the template that the owner's edit of it gives. */
export function useReminderDraft(
  { party, openBills, language, ownTemplates }: Reminder,
  tone: ReminderTone,
): ReminderDraft {
  const business = useBusiness();
  const today = useToday();
  // Each tone and language keeps its own edit, so that trying another loses nothing.
  const [edits, setEdits] = useState<Partial<Record<string, string>>>({});
  const [isKept, setIsKept] = useState<boolean>();

  const key = { kind: tone, language };
  const template = ownTemplates[tone] ?? getStandardTemplate(key);
  const values = getReminderValues(getMessageTranslator(language), {
    party,
    openBills,
    business,
    today,
  });
  const initialMessage = fillTemplate(template, values);
  const message = edits[getTemplateId(key)] ?? initialMessage;
  const isEdited = message.trim() !== initialMessage.trim();
  const encode = usePhoneticEncoder(NO_PARTIES, isEdited);
  const draft: ReminderDraft = {
    message,
    setMessage: text => setEdits({ ...edits, [getTemplateId(key)]: text }),
    setIsKept,
  };
  if (!isEdited || !encode) return draft;

  const derived = deriveTemplate(message, template, values, encode);
  return {
    ...draft,
    canKeep: Boolean(derived),
    keptTemplate: (isKept ?? derived?.isGeneral) ? derived?.text : undefined,
  };
}
