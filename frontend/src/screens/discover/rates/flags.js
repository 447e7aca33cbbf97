import AE from 'country-flag-icons/string/3x2/AE';
import AU from 'country-flag-icons/string/3x2/AU';
import BH from 'country-flag-icons/string/3x2/BH';
import CA from 'country-flag-icons/string/3x2/CA';
import CH from 'country-flag-icons/string/3x2/CH';
import CN from 'country-flag-icons/string/3x2/CN';
import DK from 'country-flag-icons/string/3x2/DK';
import EU from 'country-flag-icons/string/3x2/EU';
import GB from 'country-flag-icons/string/3x2/GB';
import HK from 'country-flag-icons/string/3x2/HK';
import IN from 'country-flag-icons/string/3x2/IN';
import JP from 'country-flag-icons/string/3x2/JP';
import KR from 'country-flag-icons/string/3x2/KR';
import KW from 'country-flag-icons/string/3x2/KW';
import MY from 'country-flag-icons/string/3x2/MY';
import OM from 'country-flag-icons/string/3x2/OM';
import QA from 'country-flag-icons/string/3x2/QA';
import SA from 'country-flag-icons/string/3x2/SA';
import SE from 'country-flag-icons/string/3x2/SE';
import SG from 'country-flag-icons/string/3x2/SG';
import TH from 'country-flag-icons/string/3x2/TH';
import US from 'country-flag-icons/string/3x2/US';

// Imported one by one, because Metro would bundle every flag of the package's index.
export const FLAGS_BY_CURRENCY = {
  AED: AE,
  AUD: AU,
  BHD: BH,
  CAD: CA,
  CHF: CH,
  CNY: CN,
  DKK: DK,
  EUR: EU,
  GBP: GB,
  HKD: HK,
  INR: IN,
  JPY: JP,
  KRW: KR,
  KWD: KW,
  MYR: MY,
  OMR: OM,
  QAR: QA,
  SAR: SA,
  SEK: SE,
  SGD: SG,
  THB: TH,
  USD: US,
};
