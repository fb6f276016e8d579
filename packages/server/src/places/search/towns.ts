// Positions are from GeoNames (geonames.org, CC BY 4.0), rounded.

export type Names = { ar: string; en: string };

/** By their GeoNames code. */
export const EMIRATES: Record<number, Names> = {
  1: { ar: 'أبوظبي', en: 'Abu Dhabi' },
  2: { ar: 'عجمان', en: 'Ajman' },
  3: { ar: 'دبي', en: 'Dubai' },
  4: { ar: 'الفجيرة', en: 'Fujairah' },
  5: { ar: 'رأس الخيمة', en: 'Ras Al Khaimah' },
  6: { ar: 'الشارقة', en: 'Sharjah' },
  7: { ar: 'أم القيوين', en: 'Umm Al Quwain' },
};

type Town = Partial<Names> & { emirate: number; lat: number; lon: number };

/** What the search knows before any import. A town without names is its emirate's capital. */
export const TOWNS: Town[] = [
  { emirate: 1, lat: 24.451, lon: 54.397 },
  { emirate: 2, lat: 25.402, lon: 55.479 },
  { emirate: 3, lat: 25.077, lon: 55.309 },
  { emirate: 4, lat: 25.116, lon: 56.341 },
  { emirate: 5, lat: 25.79, lon: 55.943 },
  { emirate: 6, lat: 25.337, lon: 55.412 },
  { emirate: 7, lat: 25.565, lon: 55.555 },
  { emirate: 1, lat: 24.192, lon: 55.761, en: 'Al Ain', ar: 'العين' },
  { emirate: 1, lat: 24.359, lon: 54.483, en: 'Musaffah', ar: 'مصفح' },
  { emirate: 1, lat: 24.426, lon: 54.605, en: 'Khalifa City', ar: 'مدينة خليفة' },
  { emirate: 1, lat: 24.31, lon: 54.629, en: 'Bani Yas', ar: 'بني ياس' },
  { emirate: 1, lat: 24.55, lon: 54.681, en: 'Al Shahama', ar: 'الشهامة' },
  { emirate: 1, lat: 23.654, lon: 53.705, en: 'Madinat Zayed', ar: 'مدينة زايد' },
  { emirate: 1, lat: 24.11, lon: 52.731, en: 'Al Ruwais', ar: 'الرويس' },
  { emirate: 1, lat: 24.099, lon: 53.491, en: 'Al Mirfa', ar: 'المرفأ' },
  { emirate: 1, lat: 23.843, lon: 52.81, en: 'Ghayathi', ar: 'غياثي' },
  { emirate: 1, lat: 23.133, lon: 53.75, en: 'Liwa', ar: 'ليوا' },
  { emirate: 2, lat: 24.811, lon: 56.107, en: 'Masfout', ar: 'مصفوت' },
  { emirate: 2, lat: 25.33, lon: 56.022, en: 'Al Manama', ar: 'المنامة' },
  { emirate: 3, lat: 25.271, lon: 55.302, en: 'Deira', ar: 'ديرة' },
  { emirate: 3, lat: 25.26, lon: 55.299, en: 'Bur Dubai', ar: 'بر دبي' },
  { emirate: 3, lat: 25.208, lon: 55.25, en: 'Jumeirah', ar: 'جميرا' },
  { emirate: 3, lat: 25.003, lon: 55.108, en: 'Jebel Ali', ar: 'جبل علي' },
  { emirate: 3, lat: 24.801, lon: 56.127, en: 'Hatta', ar: 'حتا' },
  { emirate: 4, lat: 25.592, lon: 56.262, en: 'Dibba Al Fujairah', ar: 'دبا الفجيرة' },
  { emirate: 5, lat: 25.877, lon: 56.019, en: 'Al Rams', ar: 'الرمس' },
  { emirate: 5, lat: 25.301, lon: 56.165, en: 'Masafi', ar: 'مسافي' },
  { emirate: 6, lat: 25.331, lon: 56.342, en: 'Khor Fakkan', ar: 'خورفكان' },
  { emirate: 6, lat: 25.075, lon: 56.355, en: 'Kalba', ar: 'كلباء' },
  { emirate: 6, lat: 25.62, lon: 56.273, en: 'Dibba Al Hisn', ar: 'دبا الحصن' },
  { emirate: 6, lat: 25.288, lon: 55.882, en: 'Al Dhaid', ar: 'الذيد' },
  { emirate: 7, lat: 25.354, lon: 55.853, en: 'Falaj Al Mualla', ar: 'فلج المعلا' },
];
