import Screen from '@/components/frame/Screen';
import Page from '@/components/ui/layout/Page';
import Section from '@/components/ui/layout/Section';
import { useLinks } from '@/hooks/family/useLinks';
import InviteSection from './InviteSection';
import LinkedParent from './LinkedParent';
import LinkRequest from './LinkRequest';
import LinksPlaceholder from './LinksPlaceholder';
import NotesDefaultSwitch from './NotesDefaultSwitch';
import Recommendations from './Recommendations';
import WhatParentsSee from './WhatParentsSee';

export default function FamilyScreen() {
  const { isLoaded, pending, active } = useLinks();
  return (
    <Screen title="Family" isTab>
      <Page>
        {pending.map((link) => (
          <LinkRequest key={link.id} link={link} />
        ))}
        <Recommendations />
        {active.length > 0 && (
          <Section title="Following you">
            {active.map((link) => (
              <LinkedParent key={link.id} link={link} />
            ))}
          </Section>
        )}
        {isLoaded ? <InviteSection /> : <LinksPlaceholder />}
        <Section title="Your notes">
          <NotesDefaultSwitch />
        </Section>
        {pending.length === 0 && (
          <Section title="What a parent sees">
            <WhatParentsSee />
          </Section>
        )}
      </Page>
    </Screen>
  );
}
