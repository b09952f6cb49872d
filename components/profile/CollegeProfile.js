import { useState } from 'react';
import HeaderTitle from '@/components/frame/HeaderTitle';
import NotFoundScreen from '@/components/frame/NotFoundScreen';
import Screen from '@/components/frame/Screen';
import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { useCollege, useCollegeDetails } from '@/hooks/colleges/useCollege';
import MoreActions from './header/MoreActions';
import ProfileSheets from './ProfileSheets';
import ProfileTabs from './ProfileTabs';

export default function CollegeProfile({ collegeId }) {
  const summary = useCollege(collegeId);
  const details = useCollegeDetails(collegeId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const college = details.college ?? summary;

  if (details.status === 'missing')
    return <NotFoundScreen title="This college isn’t in the catalog" />;
  if (!college) {
    return (
      <Screen title="College">
        {details.status === 'error' ? (
          <ErrorState
            title="This college couldn’t be loaded"
            message="Check your connection and try again."
            onRetry={details.retry}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const title = isNameHidden ? (
    <HeaderTitle numberOfLines={2} aria-hidden>
      {college.name}
    </HeaderTitle>
  ) : null;

  return (
    <Screen
      name={college.name}
      title={title}
      actions={<MoreActions college={college} />}
    >
      <ProfileSheets>
        <ProfileTabs
          college={college}
          details={details}
          onNameHidden={setIsNameHidden}
        />
      </ProfileSheets>
    </Screen>
  );
}
