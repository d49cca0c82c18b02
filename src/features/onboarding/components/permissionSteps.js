import BellRing from "lucide-react-native/icons/bell-ring";
import Cake from "lucide-react-native/icons/cake";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Flower2 from "lucide-react-native/icons/flower-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

const QUESTION_MARK = "\u00a0?";

export const PERMISSION_STEPS = [
  {
    serviceName: "calendarStore",
    pose: "idle",
    overline: "Votre calendrier",
    sentence: { before: "J’affiche aussi vos ", emphasis: "rendez-vous", after: QUESTION_MARK },
    actionLabel: "Autoriser le calendrier",
    benefits: [
      {
        icon: CalendarDays,
        tone: "accent",
        title: "Tout au même endroit",
        subtitle: "Vos événements, à côté des fêtes et des vacances.",
      },
      {
        icon: CalendarPlus,
        tone: "feast",
        title: "Les dates utiles dans votre calendrier",
        subtitle: "Ajoutez fériés et vacances, et retirez-les quand vous voulez.",
      },
      {
        icon: ShieldCheck,
        tone: "schoolHoliday",
        title: "Rien ne change sans vous",
        subtitle: "Almacoq n’écrit que ce que vous lui demandez.",
      },
    ],
  },
  {
    serviceName: "contactStore",
    pose: "party",
    overline: "Vos proches",
    sentence: { before: "Je retiens leurs ", emphasis: "anniversaires", after: QUESTION_MARK },
    actionLabel: "Autoriser les contacts",
    benefits: [
      {
        icon: Cake,
        tone: "birthday",
        title: "Avec l’âge et la photo",
        subtitle: "Les dates viennent de vos contacts, sans rien importer.",
      },
      {
        icon: Flower2,
        tone: "nameDay",
        title: "Et leur fête aussi",
        subtitle: "Almacoq reconnaît les prénoms de vos proches.",
      },
      {
        icon: ShieldCheck,
        tone: "schoolHoliday",
        title: "Vos contacts restent chez vous",
        subtitle: "Ni compte ni serveur\u00a0: ils ne quittent pas le téléphone.",
      },
    ],
  },
  {
    serviceName: "notifier",
    pose: "idle",
    overline: "Vos rappels",
    sentence: { before: "Je vous préviens ", emphasis: "le jour venu", after: QUESTION_MARK },
    actionLabel: "Autoriser les notifications",
    benefits: [
      {
        icon: BellRing,
        tone: "birthday",
        title: "Un rappel par anniversaire",
        subtitle: "Le jour même vers 09:00, ou plus tôt si vous préférez.",
      },
      {
        icon: SlidersHorizontal,
        tone: "accent",
        title: "À régler pour chacun",
        subtitle: "Et pour les fêtes qui comptent pour vous.",
      },
      {
        icon: ShieldCheck,
        tone: "schoolHoliday",
        title: "Une notification par jour au plus",
        subtitle: "Jamais de publicité.",
      },
    ],
  },
];
