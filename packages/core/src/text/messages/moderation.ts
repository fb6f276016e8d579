import { defineMessages } from '../defineMessages';

export const moderationText = defineMessages('moderation', {
  queues: { en: 'Queues', msa: 'قوائم المراجعة', ae: 'قوايم المراجعة' },
  brands: { en: 'Brands ({length})', msa: 'العلامات ({length})', ae: 'الماركات ({length})' },
  types: { en: 'Types ({length})', msa: 'الأنواع ({length})', ae: 'الأنواع ({length})' },
  doses: { en: 'Doses ({length})', msa: 'المقادير ({length})', ae: 'الوزنات ({length})' },
  places: { en: 'Places ({length})', msa: 'الأماكن ({length})', ae: 'الأماكن ({length})' },
  names: { en: 'Names ({length})', msa: 'الأسماء ({length})', ae: 'الأسامي ({length})' },
  reports: { en: 'Reports ({length})', msa: 'البلاغات ({length})', ae: 'البلاغات ({length})' },
  refresh: { en: 'Refresh', msa: 'تحديث', ae: 'تحديث' },
  empty: {
    en: 'Nothing waits in this queue',
    msa: 'لا شيء ينتظر المراجعة هنا',
    ae: 'ما شي يتريّا المراجعة هني',
  },
  approve: { en: 'Approve', msa: 'قبول', ae: 'قبول' },
  reviewPlace: { en: 'Check and approve', msa: 'مراجعة وقبول', ae: 'مراجعة وقبول' },
  reject: { en: 'Reject', msa: 'رفض', ae: 'رفض' },
  rejectNamed: { en: 'Reject {name}', msa: 'رفض «{name}»', ae: 'رفض «{name}»' },
  correctPlace: {
    en: 'See and correct the place',
    msa: 'عرض المكان وتصحيحه',
    ae: 'نشوف المكان ونصحّحه',
  },
  approvesParents: {
    en: 'Approving also publishes the brand and type names on the card.',
    msa: 'القبول ينشر أيضًا اسمَي العلامة والنوع الظاهرين في البطاقة.',
    ae: 'لو قبلنا الطلب بينتشر وياه اسم الماركة والنوع اللي في البطاقة.',
  },
  rejectBody: {
    en: 'The author sees this reason. Any types and doses under the item are rejected with it.',
    msa: 'يظهر السبب لمن أرسل الطلب، ويُرفض معه ما يتبعه من أنواع ومقادير.',
    ae: 'السبب بيوصل حق اللي طرّش الطلب، وبتنرفض وياه الأنواع والوزنات اللي تحته.',
  },
  actioned: { en: 'Approve the report', msa: 'قبول البلاغ', ae: 'قبول البلاغ' },
  dismissed: { en: 'Reject the report', msa: 'رفض البلاغ', ae: 'رفض البلاغ' },
  removesContent: {
    en: 'The item is removed, with any types and doses under it. Its author and the reporters see the reason.',
    msa: 'يُزال المحتوى وما يتبعه من أنواع ومقادير، ويظهر السبب لمن نشره ولمن أبلغ عنه.',
    formal: true,
  },
  removesUser: {
    en: 'The account’s display name and all its shared doses are removed. Its owner and the reporters see the reason.',
    msa: 'يُزال الاسم الظاهر للحساب وكل مقاديره المنشورة، ويظهر السبب له ولمن أبلغ عنه.',
    formal: true,
  },
  keepsContent: {
    en: 'The item stays, and is shown again if it was hidden. The reporters see the reason.',
    msa: 'يبقى المحتوى، ويعود إن كان مخفيًا. يظهر السبب لمن أبلغ عنه.',
    ae: 'المحتوى بيتمّ، وبيردّ لو كان مخفي. السبب بيوصل حق اللي بلّغوا.',
  },
});
