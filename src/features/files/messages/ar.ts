import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  errors: {
    notFound: 'لم يعد «{{name}}» موجودًا.',
    accessDenied: 'لا يُسمح للتطبيق بالوصول إلى «{{name}}».',
    diskFull: 'لا توجد مساحة كافية لحفظ «{{name}}». أخلِ بعض المساحة وحاول مجددًا.',
    alreadyExists: 'يوجد عنصر باسم «{{name}}» من قبل.',
    notEmpty: 'ما زال المجلد «{{name}}» يحتوي على عناصر.',
    crossVolume: 'تعذّر نقل «{{name}}» إلى وحدة التخزين الأخرى.',
    unknown: 'تعذّرت قراءة «{{name}}» أو كتابته. حاول مجددًا.',
    diskFullUnnamed: 'لا توجد مساحة كافية. أخلِ بعض المساحة وحاول مجددًا.',
    unnamed: 'تعذّرت قراءة الملف أو كتابته. حاول مجددًا.',
  },
  conflict: {
    title: 'هذا الاسم مستخدم',
    message: {
      file: 'يوجد ملف باسم «{{name}}» من قبل.',
      directory: 'يوجد مجلد باسم «{{name}}» من قبل. الدمج يُبقي محتوياته.',
      mismatch: 'يوجد عنصر من نوع آخر باسم «{{name}}».',
    },
    existing: 'الحالي',
    incoming: 'الجديد',
    applyToAll: 'تطبيق على الكل',
    overwrite: 'استبدال',
    merge: 'دمج',
    keepBoth: 'الاحتفاظ بالاثنين',
    skip: 'تخطٍّ',
  },
};
