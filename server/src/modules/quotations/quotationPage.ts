import { compact, differenceBy, range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Context } from '../../context.ts';
import type { RequestError } from '../../http/errors.ts';
import type { HtmlPage } from '../../http/htmlPages.ts';
import { getTranslator } from '../../i18n/i18n.ts';
import { formatLineLabel } from '../../shared/bookingLines.ts';
import { HOLD_MINUTES } from '../../shared/bookingRules.ts';
import type { Locale } from '../../shared/locales.ts';
import { MAX_NAME_LENGTH } from '../../shared/personNames.ts';
import {
  formatCalendarDate,
  formatDateRange,
} from '../../utils/calendarDates.ts';
import { describeRefundTiers } from '../operator/describeRefundTiers.ts';
import { renderPrivatePage } from '../site/privatePage.ts';
import type { QuotationRow } from './queries.ts';
import {
  buildOfferVersion,
  buildQuotation,
  buildQuotationPath,
} from './readQuotations.ts';
import type { Quotation, QuotationOption } from './schemas.ts';
import { buildQuotationState } from './pageState.ts';

/** A form that was rejected, to show again as it was typed. */
export interface RejectedForm {
  optionIndex: number;
  names: string[];
  ages: string[];
  error: RequestError;
}

const MEAL_KEYS = {
  breakfast: 'quotations.breakfast',
  breakfast_and_dinner: 'quotations.breakfastAndDinner',
  all_meals: 'quotations.allMeals',
} as const;

const TRANSPORT_KEYS = {
  private_cab: 'quotations.privateCab',
  shared_vehicle: 'quotations.sharedVehicle',
} as const;

/** Returns the first hotel that no earlier option has, whose image distinguishes this option. */
function findLeadStay(
  options: QuotationOption[],
  index: number,
): QuotationOption['stays'][number] | undefined {
  const stays = options[index]?.stays ?? [];
  const earlierStays = options.slice(0, index).flatMap(({ stays }) => stays);
  return (
    differenceBy(stays, earlierStays, ({ hotelId }) => hotelId)[0] ?? stays[0]
  );
}

function describeStays(
  { stays }: QuotationOption,
  hotel: string | undefined,
  t: TFunction,
): string | undefined {
  const otherCount = new Set(stays.map(({ hotelId }) => hotelId)).size - 1;
  if (!hotel || otherCount === 0) return hotel;
  return t('quotations.moreHotels', { hotel, count: otherCount });
}

/** Keeps a date on one line. */
function formatUnbrokenDate(date: string, locale: Locale): string {
  return formatCalendarDate(date, locale).replaceAll(' ', '\u00a0');
}

function buildOptionViews(
  { options, startDate, bookedOptionIndex }: Quotation,
  locale: Locale,
  checkedIndex = 0,
): object[] {
  const t = getTranslator(locale);
  const views = options.map((option, index) => ({
    ...option,
    index,
    isChecked:
      index ===
      (bookedOptionIndex ?? (options[checkedIndex] ? checkedIndex : 0)),
    name:
      option.tierName ??
      (options.length > 1
        ? t('quotations.optionName', { number: index + 1 })
        : t('quotations.yourTrip')),
    thumbUrl: findLeadStay(options, index)?.image?.thumbUrl,
    summary: compact([
      describeStays(option, findLeadStay(options, index)?.name, t),
      ...option.lines
        .filter(({ kind }) => kind === 'add_on')
        .map(({ description }) => description),
    ]).join(' · '),
    lines: option.lines.map((line) => ({
      ...line,
      label: formatLineLabel(line, locale),
      isSaving: line.amountPaise < 0,
    })),
    balancePaise: option.totalPaise - option.advancePaise,
    balanceLabel:
      option.balanceDueDate === startDate
        ? t('quotations.balanceOnArrival')
        : t('quotations.balanceBy', {
            date: formatUnbrokenDate(option.balanceDueDate, locale),
          }),
  }));
  return bookedOptionIndex === null
    ? views
    : views.filter(({ isChecked }) => isChecked);
}

function buildTravellerFields(
  { content, customerName }: QuotationRow,
  locale: Locale,
  form: RejectedForm | undefined,
): object[] {
  const t = getTranslator(locale);
  const { travellers, children, minAge, maxAge } = content;
  const errors = form?.error.toResponse(locale).fieldErrors ?? {};
  return range(travellers).map((index) => {
    const child = children[index - (travellers - children.length)];
    return {
      index,
      label: child
        ? t('quotations.childName', { age: child.age })
        : t('quotations.adultName', { number: index + 1 }),
      name: form?.names[index] ?? (index === 0 ? customerName : ''),
      asksForAge: !child && (minAge !== null || maxAge !== null),
      age: form?.ages[index] ?? '',
      nameError: errors[`travellerNames.${index}`],
      ageError: errors[`travellerAges.${index}`],
    };
  });
}

function describeParty(
  { travellers, children }: Quotation,
  t: TFunction,
): string {
  return compact([
    t('quotations.adults', { count: travellers - children.length }),
    children.length > 0 && t('quotations.children', { count: children.length }),
  ]).join(', ');
}

export async function renderQuotationPage(
  context: Context,
  row: QuotationRow,
  locale: Locale,
  form?: RejectedForm,
): Promise<HtmlPage> {
  const t = getTranslator(locale);
  const quotation = buildQuotation(context.config, row, context.clock.now());
  const { title, url, dayCount } = quotation;
  const { content } = row;
  const { meals, transport } = content;
  const dates = formatDateRange(quotation.startDate, quotation.endDate, locale);
  const state = await buildQuotationState(context, row, locale);
  const asksForAges = content.minAge !== null || content.maxAge !== null;

  return renderPrivatePage(context, locale, 'private/quotation', {
    ...quotation,
    ...state,
    eyebrow: t('quotations.madeFor', { name: quotation.customerName }),
    subtitle: `${dates} · ${describeParty(quotation, t)}`,
    description: t('quotations.description', { dates }),
    coverImageId: content.coverImageId,
    stylesheet: 'quotation.css',
    whatsappMessage: t('quotations.whatsappMessage', { title, url }),
    path: buildQuotationPath(row.token),
    version: buildOfferVersion(quotation),
    errorMessage: form?.error.toResponse(locale).message,
    hasChoice: !state.notice && quotation.options.length > 1,
    canChooseAgain: state.canRelease && quotation.options.length > 1,
    options: buildOptionViews(quotation, locale, form?.optionIndex),
    facts: compact([
      { icon: 'calendar-outline', text: t('pages.days', { count: dayCount }) },
      dayCount > 1 && {
        icon: 'bed-outline',
        text: t('quotations.rooms', { count: quotation.roomCount }),
      },
      meals && { icon: 'restaurant-outline', text: t(MEAL_KEYS[meals]) },
      transport && { icon: 'car-outline', text: t(TRANSPORT_KEYS[transport]) },
    ]),
    inclusions: content.inclusions,
    exclusions: content.exclusions,
    refundTiers: describeRefundTiers(content.refundPolicy, locale),
    travellerFields: buildTravellerFields(row, locale, form),
    asksForAges,
    arePartyFieldsOpen: asksForAges || Boolean(form?.error.fieldErrors),
    maxNameLength: MAX_NAME_LENGTH,
    holdMinutes: HOLD_MINUTES,
  });
}
