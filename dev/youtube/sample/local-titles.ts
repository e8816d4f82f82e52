import type { Subject } from './stories';

interface LocalTitles {
  countries: RegExp;
  language: string;
  titles: Partial<Record<Subject, string>>;
}

const LOCAL_TITLES: LocalTitles[] = [
  {
    countries: /JP/,
    language: 'ja',
    titles: {
      travel: '【4K】#をのんびり散歩｜路地裏と展望スポットをめぐる一日',
      food: '【#】地元で愛される名店を食べ歩き！行列の先にある一杯',
    },
  },
  {
    countries: /EG|MA|SA|AE|JO|TN|DZ|IQ|LB|OM|QA/,
    language: 'ar',
    titles: {
      travel: 'جولة على الأقدام في شوارع # القديمة وأسواقها',
      food: 'أشهى أكلات الشارع في # في يوم واحد',
    },
  },
  {
    countries: /PT|BR/,
    language: 'pt',
    titles: { travel: '# a pé: miradouros e ruas escondidas', food: '#: onde comer bem e barato' },
  },
  {
    countries: /ES|MX|AR|CO|PE|CL/,
    language: 'es',
    titles: { travel: 'Qué ver en # en un día', food: '¿Dónde se come mejor en #?' },
  },
  {
    countries: /FR/,
    language: 'fr',
    titles: { travel: '# hors des sentiers battus', food: '# : nos meilleures adresses' },
  },
  {
    countries: /DE|AT/,
    language: 'de',
    titles: { travel: 'Ein Tag in #: die schönsten Ecken', food: 'So schmeckt #' },
  },
];

/** A title in the country's own language, where there is one for the subject. */
export function localTitle(
  country: string,
  subject: Subject,
): { title: string; language: string } | undefined {
  const local = LOCAL_TITLES.find(({ countries }) => countries.test(country));
  const title = local?.titles[subject];
  return local && title ? { title, language: local.language } : undefined;
}
