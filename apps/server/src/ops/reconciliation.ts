import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';

const MOST_PER_CHECK = 100;

// Each query finds the ids that break one rule. They redo the arithmetic in SQL, apart from the code that they check.
const CHECKS: Record<string, SQL> = {
  "A provider's balance differs from the sum of their ledger": sql`
    select p.id from providers p
    left join ledger l on l.provider_id = p.id and l.status = 'succeeded'
    group by p.id having p.balance <> coalesce(sum(l.amount), 0)`,
  "A ledger row's balance does not follow from the rows before it": sql`
    select id from (
      select id, balance_after, sum(amount) over (partition by provider_id order by seq) as running
      from ledger where status = 'succeeded'
    ) rows where balance_after <> running`,
  "A quote's charges or refunds differ from its ledger rows": sql`
    select q.id from quotes q left join ledger l on l.quote_id = q.id
    group by q.id
    having q.charged <> coalesce(-sum(l.amount) filter (where l.amount < 0), 0)
        or q.refunded <> coalesce(sum(l.amount) filter (where l.amount > 0), 0)`,
  "A quote's commission is not its rate on the job's total": sql`
    select q.id from quotes q
    cross join lateral (select coalesce(sum(total), 0) as approved from extras where quote_id = q.id and status = 'approved') e
    cross join lateral (
      select case when (q.offer -> 'visit' ->> 'feeCredited')::boolean
                  then least(coalesce((q.offer ->> 'visitFeeDop')::numeric * 100, 0), e.approved) else 0 end as credit
    ) v
    where q.charged <> case when q.accepted_at is null then 0
      else greatest(round((q.total + e.approved - v.credit) * q.commission_percent / 100), q.min_commission) end`,
  'A cancelled or voided job was not refunded in full': sql`
    select id from quotes where status = 'lost' and refunded <> charged`,
  'A request has the wrong number of winners for its status': sql`
    select r.id from requests r
    left join quotes q on q.request_id = r.id and q.status in ('accepted', 'disputed', 'completed', 'confirmed')
    group by r.id having count(q.id) <> case when r.status = 'awarded' then 1 else 0 end`,
  "A provider's referral credits differ from their qualified invitees": sql`
    select id from (
      select referrer_id as id, credit as amount from referrals
      union all
      select provider_id, -amount from ledger where reason in ('referral', 'referral_reversal')
    ) credits group by id having sum(amount) <> 0`,
};

export async function reconcile(db: Database) {
  const problems: { problem: string; id: string }[] = [];
  for (const [problem, query] of Object.entries(CHECKS)) {
    const { rows } = await db.execute<{ id: string }>(
      sql`${query} limit ${MOST_PER_CHECK}`,
    );
    problems.push(...rows.map(({ id }) => ({ problem, id })));
  }
  return { ok: problems.length === 0, problems };
}
