import { generateCelebrations } from "./data/celebrations.mjs";
import { generateDepartments } from "./data/departments.mjs";
import { generateDialCodes } from "./data/dialCodes.mjs";
import { generateLicences } from "./data/licences.mjs";
import { generateLunarFeastDates } from "./data/lunarFeastDates.mjs";

generateLunarFeastDates();
generateDepartments();
generateDialCodes();
generateLicences();
await generateCelebrations();
