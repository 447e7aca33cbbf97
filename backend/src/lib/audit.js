/**
 * Records a staff action. Call it inside the action's transaction. `action` is "subject.verb";
 * `actor` is null for the command line and for scheduled work.
 */
export async function recordAudit({ db, clock }, { actor, action, targetId, label }) {
  await db.auditEntry.create({
    data: { actorId: actor?.id, action, targetId, label, createdAt: clock.now() },
  });
}
