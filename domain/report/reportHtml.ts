import { AREA_KEYS, type AreaKey, LEVELS } from '@shared/vocabulary';
import escapeHtml from 'escape-html';

import type { PrintSetup } from '@/types/print.types';
import type { AreaReport, Passage, Pattern, Report } from '@/types/report.types';
import { t } from '@/utils/i18n';

import { printStyles } from './printStyles';

interface Markup {
  html: string;
}
type Content = Markup | string | false | null | undefined | Content[];

function toHtml(content: Content): string {
  if (Array.isArray(content)) return content.map(toHtml).join(' ');
  if (!content) return '';
  return typeof content === 'string' ? escapeHtml(content) : content.html;
}

/** An element from `tag.class.class`. Every string in it is escaped, so no text can become markup. */
function el(selector: string, ...content: Content[]): Markup {
  const [tag, ...classes] = selector.split('.');
  return { html: `<${tag} class="${classes.join(' ')}">${toHtml(content)}</${tag}>` };
}

const runIn = ({ title, text }: Passage): Content => [el('b', `${title}:`), text];

function chartRow(areaKey: AreaKey, area: AreaReport | undefined, hasBefore: boolean): Markup {
  const steps = area && LEVELS.map((step) => el(step <= area.level ? 'i.reached' : 'i'));
  return el(
    'tr',
    el('td', el('b', t(`common.areas.${areaKey}`)), el('p.small', area?.goal)),
    el('td', steps && el('div.steps', steps), area?.levelName ?? t('common.notAssessed')),
    el('td', el('b', area?.percent), el('p.small', area?.score)),
    hasBefore && el('td.small', area?.comparison?.before),
  );
}

/** All that a family needs. */
function firstPage(report: Report): Content {
  const before = report.areas.find(({ comparison }) => comparison)?.comparison;
  const columns = [t('report.pdf.area'), t('report.pdf.level'), t('report.pdf.right')];
  const rows = AREA_KEYS.map((key) =>
    chartRow(
      key,
      report.areas.find(({ areaKey }) => areaKey === key),
      !!before,
    ),
  );
  const levelKey = LEVELS.map((level) => ({
    title: t('common.levelOf', { level, name: t(`common.levels.${level}`) }),
    text: t(`report.meaning.${level}`),
  }));
  return [
    el('header', el('p', t('report.pdf.title')), el('h1', report.nickname), el('p', report.subtitle)),
    el(
      'div.card.summary',
      report.summary.map(({ title, text }) => [el('h3', title), el('p', text)]),
    ),
    [report.rushed, report.stillStarting].map((caution) => caution && el('p.card.caution', caution)),
    el('h2', t('report.chart')),
    el(
      'table',
      el(
        'thead',
        el(
          'tr',
          columns.map((name) => el('th', name)),
          before && el('th', t('report.comparison.before')),
        ),
      ),
      el('tbody', rows),
    ),
    levelKey.map((line) => el('p.small', runIn(line))),
    el(
      'p.card.small',
      t('report.scale'),
      before && t('report.pdf.comparedWith', { day: before.day }),
      report.otherYear,
      t('report.disclaimer'),
    ),
  ];
}

function patternLine({ name, examples, tip }: Pattern): Markup {
  return el('p', el('b', `${name}.`), examples, tip);
}

function areaCard(area: AreaReport, adviceTitle: string): Markup {
  const tallies = area.subskills.map(({ title, text }) => `${title}, ${text}.`).join(' ');
  return el(
    'div.card',
    el('div.head', el('h3', area.name), el('b', `${area.levelName} · ${area.percent} (${area.score})`)),
    el(
      'p',
      tallies ? runIn({ title: t('report.pdf.right'), text: tallies }) : [area.goal, area.meaning],
      area.rushed,
      area.notes,
      area.comparison?.verdict,
    ),
    [{ title: adviceTitle, text: area.advice }, ...area.games].map((tip) => el('p', runIn(tip))),
    area.codes.length > 0 && el('p.codes', `${t('report.codes.title')} —`, area.codes.map(runIn)),
  );
}

/** The report as a whole A4 document that needs nothing from outside itself. */
export function reportHtml(report: Report, setup: PrintSetup): string {
  const details = el(
    'section.details',
    report.patterns.length > 0 && [
      el('h2', t('report.patterns.title')),
      el('div.card', report.patterns.map(patternLine)),
    ],
    el('h2', t('report.areas')),
    report.areas.map((area) => areaCard(area, report.adviceTitle)),
  );
  return `<!doctype html><html lang="pt-BR"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escapeHtml(report.fileTitle)}</title><style>${printStyles(setup)}</style></head>
${el('body', el('section', firstPage(report)), details).html}</html>`;
}
