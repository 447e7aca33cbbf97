import en from './community/en.js';
import ne from './community/ne.js';

export default { en, ne };
