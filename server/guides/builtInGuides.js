import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LOCALES } from '@inglenook/domain/accounts';
import { DEVICE_KINDS } from '@inglenook/domain/devices';

const TOPICS = [...DEVICE_KINDS, 'pilotWire', 'bridge'];

/** A file's first line is its title, as a Markdown heading. */
function readGuide(topic, locale) {
  const text = readFileSync(
    path.join(import.meta.dirname, 'content', locale, `${topic}.md`),
    'utf8',
  );
  const [heading, ...bodyLines] = text.split(/\r?\n/);
  return {
    id: topic,
    model: topic,
    locale,
    title: heading.replace(/^# /, ''),
    body: bodyLines.join('\n').trim(),
    isBuiltIn: true,
  };
}

const guides = LOCALES.flatMap((locale) => TOPICS.map((topic) => readGuide(topic, locale)));

/** @returns {object[]} One Guide for each device kind, for pilot-wire modules and for the bridge. */
export function listBuiltInGuides(locale) {
  return guides.filter((guide) => guide.locale === locale);
}
