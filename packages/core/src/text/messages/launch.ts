import { defineMessages } from '../defineMessages';

export const launchText = defineMessages('launch', {
  cannotOpen: {
    en: 'The dose book could not be opened',
    msa: 'تعذّر فتح دفتر المقادير',
    ae: 'ما رمنا نفتح دفتر الوزنات',
    gulf: 'ما قدرنا نفتح دفتر الوزنات',
  },
  cannotOpenHelp: {
    en: 'Nothing was erased. Storage may be full, or the browser may be in private mode.',
    msa: 'لم يُمسح شيء. قد تكون مساحة التخزين ممتلئة، أو يكون المتصفح في وضع التصفح الخاص.',
    ae: 'ما انمسح شي. يمكن مساحة الجهاز متروسة، أو المتصفح على الوضع الخاص.',
  },
  fromNewerVersion: {
    en: 'This dose book is from a newer version',
    msa: 'هذا الدفتر من إصدار أحدث',
    ae: 'هالدفتر من نسخة أيدد',
  },
  fromNewerVersionHelp: {
    en: 'It is kept as it is, and opens once the app is updated.',
    msa: 'بياناتك محفوظة كما هي، وستُفتح بعد تحديث التطبيق.',
    ae: 'كل شي محفوظ مثل ما هو، وبينفتح عقب تحديث التطبيق.',
  },
  inAnotherTab: {
    en: 'The app is open in another tab',
    msa: 'التطبيق مفتوح في علامة تبويب أخرى',
    ae: 'التطبيق مفتوح في صفحة ثانية',
    gulf: 'التطبيق مفتوح في صفحة ثانية',
  },
  inAnotherTabHelp: {
    en: 'The dose book works in one tab at a time. Everything is saved.',
    msa: 'يعمل الدفتر في علامة تبويب واحدة في كل مرة. كل شيء محفوظ.',
    ae: 'الدفتر يشتغل في صفحة وحدة بس. كل شي محفوظ.',
  },
  useHere: { en: 'Use it here', msa: 'المتابعة هنا', ae: 'نكمّل هني', gulf: 'نكمّل هنا' },
  insecureAddress: {
    en: 'This address is not secure',
    msa: 'هذا العنوان غير آمن',
    ae: 'هالعنوان مب آمن',
  },
  insecureAddressHelp: {
    en: 'Browsers keep the dose book only on an https address, or on localhost.',
    msa: 'لا يحفظ المتصفح الدفتر إلا على عنوان يبدأ بـ https أو على localhost.',
    ae: 'المتصفح ما يحفظ الدفتر إلا على عنوان يبدا بـ https أو على localhost.',
  },
  crashed: {
    en: 'This screen could not be shown',
    msa: 'تعذّر عرض هذه الشاشة',
    ae: 'السموحة، الشاشة ما انفتحت',
  },
  crashedHelp: {
    en: 'Everything saved is safe. The connection may have dropped.',
    msa: 'كل ما حُفظ سليم. قد يكون الاتصال قد انقطع.',
    ae: 'كل اللي حفظناه موجود. يمكن النت انقطع.',
  },
  notFound: {
    en: 'There is no such page',
    msa: 'هذه الصفحة غير موجودة',
    ae: 'ما شي صفحة بهالعنوان',
    gulf: 'مافي صفحة بهالعنوان',
  },
});
