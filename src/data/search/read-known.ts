import type { Known, KnownAnswer } from '@/core/search/known';
import { broadQuestion, fullQuestions, scopeOf, type Question } from '@/core/search/question';
import { requestKey, type Answer } from '@/core/search/request';
import type { Target } from '@/core/search/subject';

import type { SearchCache } from './cache';

/** Everything fresh that the cache holds on a target. It sends nothing. */
export async function readKnown(cache: SearchCache, target: Target): Promise<Known> {
  const { filters, circle } = target;
  const missingIds = new Set<string>();

  async function storedAnswers(question: Question): Promise<Answer[]> {
    if (circle) return cache.answers.near(scopeOf(question), circle);
    const byName = await cache.answers.get(requestKey({ question, circle }));
    return byName ? [byName] : [];
  }

  async function answersTo(question: Question): Promise<KnownAnswer[]> {
    const answers = await storedAnswers(question);
    const ids = [...new Set(answers.flatMap((answer) => answer.videoIds))];
    const held = await cache.details.get(ids);
    for (const id of ids) if (!held.has(id)) missingIds.add(id);
    return answers.map((answer) => ({
      ...answer,
      question,
      videos: answer.videoIds.flatMap((id) => held.get(id) ?? []),
    }));
  }

  const withoutTopic = broadQuestion(filters);
  const byTopic = await Promise.all(fullQuestions(filters).map(answersTo));
  const broad = withoutTopic ? await answersTo(withoutTopic) : [];
  return { target, byTopic, broad, missingIds: [...missingIds] };
}
