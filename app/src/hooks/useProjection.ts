import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/query-core';
import { useContext, useLayoutEffect, useRef, useState } from 'react';
import { SharedAnswers } from '../projections/SharedAnswers';
import type { Projection, Reader } from '../repositories/Reader';
import { currentDevice } from '../sync/currentDevice';

interface Outcome<Result> {
  result?: Result;
  failure?: unknown;
}

type Question<Result> = (reader: Reader) => Promise<Result>;

interface Following<Result> {
  /** Takes the place of the question before. */
  ask: (question: Question<Result>) => void;
  catchUp: () => void;
  stop: () => void;
}

function follow<Result>(
  isOnShow: () => boolean,
  onOutcome: (outcome: Outcome<Result>) => void,
): Following<Result> {
  const { replica } = currentDevice();
  const answers = new SharedAnswers(replica.database);
  let question: Question<Result> | undefined;
  let shown: Outcome<Result> = {};
  let outdated = false;
  let reading = false;

  async function read(): Promise<void> {
    const asked = question;
    if (reading || !asked) return;
    [reading, outdated] = [true, false];
    const outcome = await answers
      .read(sql => asked(replica.reader(sql)))
      .then(
        result => ({ result }),
        (failure: unknown) => ({ failure }),
      );
    reading = false;
    if (asked !== question) return read();
    const merged = replaceEqualDeep(shown, outcome);
    if (merged !== shown) onOutcome((shown = merged));
    catchUp();
  }

  function catchUp(): void {
    if (outdated && isOnShow()) void read();
  }

  const unwatch = answers.watch(() => {
    outdated = true;
    // Once every projection has heard of the write, so that none lends an outdated answer.
    void Promise.resolve().then(catchUp);
  });
  return {
    catchUp,
    ask(next) {
      question = next;
      void read();
    },
    stop() {
      question = undefined;
      unwatch();
    },
  };
}

/**
 * A projection's result, kept up to date: undefined until it is first read, then read again whenever a table that its
 * SQL names is written to. When the arguments change, which must be plain data, the last result stays until the next
 * is ready. Whatever has not changed keeps its identity, so it is not drawn again. A covered screen catches up when it
 * is shown again. A failure goes to the screen's error boundary.
 */
export function useProjection<Args extends unknown[], Result>(
  projection: Projection<Args, Result>,
  ...args: Args
): Result | undefined {
  const navigation = useContext(NavigationContext);
  const [outcome, setOutcome] = useState<Outcome<Result>>({});
  const following = useRef<Following<Result>>(undefined);
  const key = JSON.stringify(args);

  useLayoutEffect(() => {
    const own = follow(() => navigation?.isFocused() ?? true, setOutcome);
    const stopListening = navigation?.addListener('focus', own.catchUp);
    following.current = own;
    return () => {
      own.stop();
      stopListening?.();
    };
  }, [navigation]);

  // The query leaves before the screen is painted, so that the database works meanwhile.
  useLayoutEffect(
    () => following.current?.ask(reader => projection(reader, ...args)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the arguments.
    [projection, key, navigation],
  );

  if (outcome.failure) throw outcome.failure;
  return outcome.result;
}
