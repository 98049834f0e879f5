import type { DonationOption, JumuahSession } from '../../contract/mosque';

interface SampleAnnouncement {
  text: string;
  /** Days after today on which it is still shown; null for no end. */
  remainingDayCount: number | null;
}

export interface SampleContent {
  jumuahSessions: Omit<JumuahSession, 'mosqueId' | 'index'>[];
  announcements: SampleAnnouncement[];
  /** Replaces `announcements` during Ramadan. */
  ramadanAnnouncements?: SampleAnnouncement[];
  recordingTitles: string[];
  donateUrl: string | null;
  donationOptions: DonationOption[];
}

const CAR_PARK_ANNOUNCEMENT = {
  text: 'The side car park is closed for resurfacing. Please park on the main road and keep our neighbours’ drives clear.',
  remainingDayCount: 10,
};

export const FULL_CONTENT: SampleContent = {
  jumuahSessions: [
    { khutbahTime: '12:30', iqamahTime: '12:50', label: 'English khutbah' },
    { khutbahTime: '13:05', iqamahTime: '13:25', label: 'Arabic khutbah' },
    { khutbahTime: '13:40', iqamahTime: '13:55', label: 'Urdu khutbah' },
  ],
  announcements: [
    {
      text: 'Tafsir circle tonight after Isha in the main hall.',
      remainingDayCount: 0,
    },
    {
      text: 'Winter food bank: please bring tinned food on Saturday between 10:00 and 14:00. Volunteers are welcome from 09:30.',
      remainingDayCount: 4,
    },
    CAR_PARK_ANNOUNCEMENT,
  ],
  ramadanAnnouncements: [
    {
      text: 'Community iftar tonight, everyone is welcome.',
      remainingDayCount: 0,
    },
    { text: 'Tarawih starts straight after Isha.', remainingDayCount: 4 },
    CAR_PARK_ANNOUNCEMENT,
  ],
  recordingTitles: [
    'Preparing the heart for Ramadan',
    'The rights of neighbours',
    'Gratitude in hard times',
    'Lessons from Surah al-Kahf',
    'Honouring our parents',
    'Sincerity in small deeds',
    'Patience and prayer',
    'Raising children with mercy',
    'Honesty in trade',
    'The story of Yusuf, part 3',
    'The story of Yusuf, part 2',
    'The story of Yusuf, part 1',
    'Guarding the tongue',
    'Caring for the earth',
    'Visiting the sick',
    'The meaning of al-Fatihah',
    'Keeping family ties',
    'Zakat: who gives and who receives',
    'Seeking knowledge',
    'Hope and repentance',
    'The manners of disagreement',
    'Trust in Allah',
    'Welcoming the stranger',
    'Making the most of our time',
  ],
  donateUrl: 'https://annur.example.org/donate',
  donationOptions: [
    {
      title: 'Zakat',
      description: 'Given in full to eligible families in the city.',
      url: 'https://annur.example.org/donate/zakat',
    },
    {
      title: 'Roof appeal',
      description: 'Help us repair the roof of the main hall.',
      url: 'https://giving.example.com/annur-roof',
    },
    {
      title: 'Food bank',
      description: null,
      url: 'https://annur.example.org/donate/food-bank',
    },
  ],
};

export const SHORT_CONTENT: SampleContent = {
  jumuahSessions: [{ khutbahTime: '13:15', iqamahTime: '13:40', label: null }],
  announcements: [
    {
      text: 'Qur’an &amp; Arabic classes for children run every Sunday morning.',
      remainingDayCount: null,
    },
  ],
  recordingTitles: [
    'The value of a promise',
    'Kindness at home',
    'Evening reminders',
  ],
  donateUrl: 'https://giving.example.com/mosque-fund',
  donationOptions: [],
};

export const ARABIC_CONTENT: SampleContent = {
  jumuahSessions: [
    { khutbahTime: '12:45', iqamahTime: '13:10', label: 'الخطبة الأولى' },
    { khutbahTime: '13:30', iqamahTime: '13:50', label: 'الخطبة بالإنجليزية' },
  ],
  announcements: [
    {
      text: 'درس التفسير الليلة بعد صلاة العشاء في المصلى الرئيسي.',
      remainingDayCount: 0,
    },
    {
      text: 'التسجيل مفتوح في حلقات تحفيظ القرآن الكريم للأطفال، يومي السبت والأحد.',
      remainingDayCount: 6,
    },
    {
      text: 'نرجو عدم إيقاف السيارات أمام مداخل الجيران.',
      remainingDayCount: null,
    },
  ],
  recordingTitles: [
    'كيف نستقبل رمضان',
    'حقوق الجار',
    'بر الوالدين',
    'تأملات في سورة الكهف',
    'فضل طلب العلم',
  ],
  donateUrl: 'https://arrahmah.example.org/donate',
  donationOptions: [
    {
      title: 'زكاة المال',
      description: 'تُصرف كاملة للأسر المستحقة في المدينة.',
      url: 'https://arrahmah.example.org/donate/zakat',
    },
    {
      title: 'إفطار صائم',
      description: null,
      url: 'https://arrahmah.example.org/donate/iftar',
    },
  ],
};

export const LONG_CONTENT: SampleContent = {
  jumuahSessions: [
    {
      khutbahTime: '12:30',
      iqamahTime: '12:55',
      label: 'English khutbah with British Sign Language interpretation',
    },
    {
      khutbahTime: '13:15',
      iqamahTime: '13:35',
      label: 'Arabic and Somali khutbah in the upper community hall',
    },
    {
      khutbahTime: '13:45',
      iqamahTime: '13:55',
      label: 'Short khutbah for students, hospital staff and shift workers',
    },
  ],
  announcements: [
    {
      text: 'The annual general meeting takes place on Sunday after Dhuhr in the upper community hall. The trustees will present the accounts, the plans for the new education wing and the results of the parking survey. Lunch is provided, and a supervised crèche is open for children under six.',
      remainingDayCount: 9,
    },
    {
      text: 'Enrolment for the weekend school, the adult Arabic course and the youth football league is now open at https://west-midlands-islamic-cultural-centre.example.org/education/enrolment-and-waiting-list and at the office on weekdays between Dhuhr and Maghrib.',
      remainingDayCount: null,
    },
  ],
  recordingTitles: [
    'Questions and answers on fasting while travelling, working night shifts, sitting exams or caring for an elderly relative, part 2 of 2',
    'The manners of seeking knowledge according to the early scholars of Madinah, and what they mean for students and teachers today',
  ],
  donateUrl:
    'https://donations.west-midlands-islamic-cultural-centre.example.org/general',
  donationOptions: [
    {
      title:
        'New education wing, library and step-free entrance building appeal',
      description:
        'The extension adds eight classrooms, a reference library, a lift to every floor and a step-free entrance from the car park. Each gift goes to the building work alone, and the trustees publish its accounts every quarter.',
      url: 'https://donations.west-midlands-islamic-cultural-centre.example.org/education-wing',
    },
  ],
};
