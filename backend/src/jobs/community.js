import { CHECK_POST_JOB, checkPost } from '../lib/community/automaticChecks.js';
import { eraseReportNotes } from '../lib/community/reports.js';
import { deleteImageFiles, deleteUnusedImages } from '../lib/media/cleanup.js';

export const communityJobs = [
  { name: CHECK_POST_JOB, run: checkPost },
  // The trigger queue_report_note_erasure queues this job by name.
  { name: 'eraseReportNotes', run: eraseReportNotes },
  { name: 'deleteUnusedImages', schedule: '30 20 * * *', run: deleteUnusedImages },
  { name: 'deleteImageFiles', run: deleteImageFiles },
];
