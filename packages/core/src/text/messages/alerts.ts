import { defineMessages } from '../defineMessages';

export const alertText = defineMessages('alerts', {
  title: { en: 'Alerts', msa: 'التنبيهات', ae: 'التنبيهات', gulf: 'التنبيهات' },
  granted: {
    en: 'Alerts are allowed.',
    msa: 'التنبيهات مسموح بها.',
    ae: 'التنبيهات شغّالة.',
    gulf: 'التنبيهات شغّالة.',
  },
  unasked: {
    en: 'We need permission to say that the tea is ready while the app is out of sight.',
    msa: 'يلزم الإذن للتنبيه بجاهزية الشاي خارج التطبيق.',
    ae: 'نبا إذن عشان يوصل التنبيه برّع التطبيق يوم يزهب الچاي.',
    gulf: 'نبي إذن عشان يوصل التنبيه برّا التطبيق إذا جهز الشاهي.',
  },
  noNotifications: {
    en: 'Notifications are off, so an alert may be missed outside the app.',
    msa: 'الإشعارات متوقّفة، وقد لا يصل التنبيه خارج التطبيق.',
    ae: 'الإشعارات مبنّدة، ويمكن ما يوصل التنبيه برّع التطبيق.',
    gulf: 'الإشعارات مسكّرة، ويمكن ما يوصل التنبيه برّا التطبيق.',
  },
  noBrowserNotifications: {
    en: 'Sound only: notifications can be allowed in the browser’s site settings.',
    msa: 'التنبيه بالصوت فقط، وتُفعَّل الإشعارات من إعدادات الموقع في المتصفح.',
    ae: 'التنبيه بالصوت بس، والإشعارات تتشغّل من إعدادات الموقع في المتصفح.',
    gulf: 'التنبيه بالصوت بس، والإشعارات تتشغّل من إعدادات الموقع في المتصفح.',
  },
  noAlarm: {
    en: 'Alarms are not allowed. A normal notification comes instead, and may be late or silent.',
    msa: 'المنبّه غير مسموح به. سيصل إشعار عادي قد يتأخر أو لا يُسمع.',
    ae: 'المنبّه مب مسموح. بيوصل إشعار عادي، ويمكن يتأخر أو ما ينسمع.',
    gulf: 'المنبّه مو مسموح. بيوصل إشعار عادي، ويمكن يتأخر أو ما ينسمع.',
  },
  alarmUnavailable: {
    en: 'The system alarm is unavailable. Outside the app it only rings with silent mode off.',
    msa: 'منبّه النظام غير متاح. يلزم إلغاء الوضع الصامت ليُسمع الرنين خارج التطبيق.',
    ae: 'منبّه التلفون مب متوفّر. لازم نشلّ الصامت عشان يرنّ برّع التطبيق.',
    gulf: 'منبّه التلفون مو متوفّر. لازم نشيل الصامت عشان يرنّ برّا التطبيق.',
  },
  failed: {
    en: 'The alerts could not be set. It only rings while the app is open.',
    msa: 'تعذّر ضبط التنبيهات. لن يرنّ إلا والتطبيق مفتوح.',
    ae: 'ما رمنا نضبط التنبيهات. ما بيرنّ إلا والتطبيق مفتوح.',
    gulf: 'ما قدرنا نضبط التنبيهات. ما راح يرنّ إلا والتطبيق مفتوح.',
  },
  keepTabOpen: {
    en: 'This tab must stay open for it to ring.',
    msa: 'يجب أن تبقى هذه الصفحة مفتوحة ليرنّ.',
    ae: 'لازم تتمّ هالصفحة مفتوحة عشان يرنّ.',
    gulf: 'لازم تظلّ هالصفحة مفتوحة عشان يرنّ.',
  },
  allow: { en: 'Allow', msa: 'السماح', ae: 'نسمح', gulf: 'نسمح' },
  test: { en: 'Test the ring', msa: 'تجربة الرنين', ae: 'نجرّب الرنّة', gulf: 'نجرّب الرنّة' },
  testHint: {
    en: 'It rings after {duration}, just as when the tea is ready',
    msa: 'يرنّ بعد {duration}، كما يرنّ عندما يجهز الشاي',
    ae: 'بيرنّ عقب {duration}، شرات يوم يزهب الچاي',
    gulf: 'بيرنّ بعد {duration}، مثل إذا جهز الشاهي',
  },
  testBody: {
    en: 'This is how it rings when the tea is ready',
    msa: 'هكذا يرنّ عندما يجهز الشاي',
    ae: 'جي بيرنّ يوم يزهب الچاي',
    gulf: 'جذي بيرنّ إذا جهز الشاهي',
  },
});
