import * as field from '@vanbook/core/records/fields';
import { memo, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { RunSheetButton } from '../../components/calendar/RunSheetButton';
import { ListPage, Skeleton } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { useRemembered } from '../../hooks/useRemembered';
import type { ScreenProps } from '../../navigation/routes';
import { diary, type Diary } from '../../projections/crew/calendar';
import type { Reader } from '../../repositories/Reader';
import { CalendarToolbar } from './CalendarToolbar';
import { periodShown, VIEWS, type CalendarView } from './days';
import { DayView } from './DayView';
import { DeskMonth, DeskWeek, TeamWeek } from './DeskViews';
import { PhoneMonth } from './PhoneMonth';
import { PhoneWeek } from './PhoneWeek';
import { resourcesOf } from './resources';

const viewSchema = z.enum(VIEWS);

interface Place {
  view: CalendarView;
  day: string;
}

/** The place travels with its entries, so a week that is still being read never looks free. */
const diaryAt = async (
  reader: Reader,
  place: Place,
  zone: string,
  today: string,
): Promise<Diary & Place> => ({
  ...place,
  ...(await diary(reader, periodShown(place.view, place.day), zone, today)),
});

interface DiaryPageProps extends Pick<ScreenProps<'Calendar'>, 'navigation'> {
  page: Diary & Place;
  today: string;
  onlyId?: string;
  returnsToToday: number;
}

/** It is left alone while the next page is being read. */
const DiaryPage = memo(
  ({
    page,
    today,
    onlyId,
    returnsToToday,
    navigation,
  }: DiaryPageProps): ReactElement => {
    const desk = useDesk();
    const resources = resourcesOf(page);
    const only = resources.find(({ value }) => value === onlyId);
    const props = {
      today,
      day: page.day,
      entries: only ? page.entries.filter(only.holds) : page.entries,
      onChooseDay: (day: string) => navigation.setParams({ day }),
      onOpenDay: (day: string) => navigation.setParams({ day, view: 'day' }),
    };
    switch (page.view) {
      case 'day':
        return <DayView {...props} />;
      case 'week':
        return desk ? (
          <DeskWeek {...props} />
        ) : (
          <PhoneWeek key={returnsToToday} {...props} />
        );
      case 'team':
        return <TeamWeek {...props} resources={only ? [only] : resources} />;
      case 'month':
        return desk ? <DeskMonth {...props} /> : <PhoneMonth {...props} />;
    }
  },
);

interface CalendarProps extends ScreenProps<'Calendar'> {
  usualView: CalendarView;
  onUsualView: (view: CalendarView) => void;
}

function Calendar({
  route: { params },
  navigation,
  usualView,
  onUsualView,
}: CalendarProps): ReactElement {
  const desk = useDesk();
  const today = useToday();
  const [returnsToToday, setReturnsToToday] = useState(0);
  const asked = viewSchema.safeParse(params?.view).data ?? usualView;
  const view = asked === 'team' && !desk ? 'week' : asked;
  const day = field.day.safeParse(params?.day).data ?? today;
  const page = useProjection(
    diaryAt,
    { view, day },
    useBusiness().timezone,
    today,
  );
  const resources = page ? resourcesOf(page) : [];
  const only = resources.find(({ value }) => value === params?.only);

  return (
    <ListPage
      width="full"
      scroll={!page}
      add={{
        label: 'New enquiry',
        onPress: () => navigation.navigate('NewEnquiry', { day }),
      }}
      actions={<RunSheetButton day={day} />}
      toolbar={
        <CalendarToolbar
          view={view}
          day={day}
          resources={resources}
          only={only}
          onDay={chosen => navigation.setParams({ day: chosen })}
          onToday={() => {
            navigation.setParams({ day: undefined });
            setReturnsToToday(returnsToToday + 1);
          }}
          onView={chosen => {
            navigation.setParams({ view: chosen });
            onUsualView(chosen);
          }}
          onOnly={value => navigation.setParams({ only: value })}
        />
      }
    >
      {page ? (
        <DiaryPage
          page={page}
          today={today}
          onlyId={only?.value}
          returnsToToday={returnsToToday}
          navigation={navigation}
        />
      ) : (
        <Skeleton />
      )}
    </ListPage>
  );
}

export function CalendarScreen(props: ScreenProps<'Calendar'>): ReactElement {
  const [usualView, remember] = useRemembered(
    'calendarView',
    viewSchema,
    'week',
  );
  return usualView ? (
    <Calendar {...props} usualView={usualView} onUsualView={remember} />
  ) : (
    <ListPage width="full" />
  );
}
