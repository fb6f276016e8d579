import { defineMessages } from '../defineMessages';

export const accountText = defineMessages('account', {
  title: { en: 'My account', msa: 'حسابي', ae: 'حسابي' },
  signIn: { en: 'Sign in', msa: 'تسجيل الدخول', ae: 'تسجيل الدخول' },
  purpose: {
    en: 'An account is optional. It syncs doses across devices and allows taking part in the community',
    msa: 'الحساب اختياري، لمزامنة المقادير بين الأجهزة والمشاركة في المجتمع',
    ae: 'الحساب مب لازم، بس يحفظ الوزنات في كل الأجهزة ويفتح المشاركة في المجتمع',
  },
  needed: { en: 'This needs an account', msa: 'هذا يحتاج إلى حساب', ae: 'هذا يباله حساب' },
  notNow: { en: 'Not now', msa: 'ليس الآن', ae: 'مب الحين' },
  withProvider: {
    en: 'Sign in with {provider}',
    msa: 'الدخول بحساب {provider}',
    ae: 'الدخول بحساب {provider}',
  },
  email: { en: 'Email address', msa: 'البريد الإلكتروني', ae: 'الإيميل' },
  sendCode: { en: 'Send a code', msa: 'إرسال رمز الدخول', ae: 'نطرّش رمز الدخول' },
  codeSent: {
    en: 'We sent a code of eight digits to {email}',
    msa: 'أرسلنا رمزًا من ثمانية أرقام إلى {email}',
    ae: 'طرّشنا رمز من ثمان أرقام على {email}',
  },
  codeInOutbox: {
    en: 'This server sends no mail. The code is in its {folder} folder',
    msa: 'هذا الخادم لا يرسل بريدًا. الرمز في مجلد {folder} على الخادم',
    ae: 'هالسيرفر ما يطرّش إيميلات. الرمز في مجلد {folder} عنده',
  },
  code: { en: 'Sign-in code', msa: 'رمز الدخول', ae: 'رمز الدخول' },
  startOver: {
    en: 'A new code or another address',
    msa: 'رمز جديد أو بريد آخر',
    ae: 'رمز يديد أو إيميل ثاني',
  },
  displayName: { en: 'My name in the community', msa: 'اسمي في المجتمع', ae: 'اسمي في المجتمع' },
  noName: { en: 'No name yet', msa: 'لا يوجد اسم بعد', ae: 'ما شي اسم لين الحين' },
  nameIsReviewed: {
    en: 'Others see the name once it is approved',
    msa: 'يظهر الاسم للآخرين بعد الموافقة عليه',
    ae: 'الاسم يطلع للناس عقب الموافقة عليه',
  },
  namePending: {
    en: '{name} awaits review',
    msa: 'الاسم {name} بانتظار المراجعة',
    ae: 'الاسم {name} يتريّا المراجعة',
  },
  nameRejected: {
    en: 'The name was not accepted: {reason}',
    msa: 'لم يُقبل الاسم: {reason}',
    ae: 'الاسم ما انقبل: {reason}',
  },
  upload: { en: "Upload this device's data", msa: 'رفع بيانات هذا الجهاز', formal: true },
  uploadHelp: {
    en: 'This device holds doses or brews saved without an account. Uploading moves them into the account. Otherwise they stay on the device, and show again after signing out.',
    msa: 'على هذا الجهاز مقادير أو تحضيرات حُفظت دون حساب. رفعها ينقلها إلى الحساب، وإلا بقيت على الجهاز وظهرت من جديد بعد تسجيل الخروج.',
    formal: true,
  },
  uploadConfirm: { en: 'Upload to the account', msa: 'رفع إلى الحساب', formal: true },
  signOut: { en: 'Sign out', msa: 'تسجيل الخروج', ae: 'تسجيل الخروج' },
  signOutHelp: {
    en: "The account's book is hidden on this device until its next sign-in. Nothing is lost, not even edits that have not synced yet.",
    msa: 'يُخفى دفتر الحساب على هذا الجهاز إلى حين الدخول إليه مرة أخرى. لا يضيع شيء، حتى التعديلات التي لم تُزامَن بعد.',
    formal: true,
  },
  delete: { en: 'Delete the account', msa: 'حذف الحساب', formal: true },
  deleteHelp: {
    en: 'The account, its synced records, shared doses and ratings are deleted from the server for good. Approved brands and types stay, without an owner. The book and log stay on this device.',
    msa: 'يُحذف الحساب من الخادم نهائيًا، ومعه سجلاته ومقاديره المنشورة وتقييماته. تبقى العلامات والأنواع المعتمدة دون مالك. ويبقى الدفتر والسجل على هذا الجهاز.',
    formal: true,
  },
  deleted: { en: 'The account is deleted', msa: 'حُذف الحساب', formal: true },
});
