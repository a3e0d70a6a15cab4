import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EditorLoader } from "@/components/forms/EditorLoader";
import { useLocale } from "@/contexts/LocaleContext";
import { useAccount } from "@/hooks/useAccount";
import { createEmptyValues, toFormValues } from "@/lib/market/listingForm";
import type { ScreenProps } from "@/navigation/types";

import { useListing } from "../useListing";
import { ListingForm } from "./ListingForm";

export function ListingEditorScreen({ route }: ScreenProps<"ListingEditor">): ReactElement {
  const { id, kind = "van" } = route.params ?? {};
  const homeCountry = useAccount()?.country;
  if (id) return <ExistingListingEditor id={id} />;
  return <ListingForm defaultValues={createEmptyValues(kind, homeCountry)} />;
}

function ExistingListingEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("market");
  const { locale } = useLocale();
  const query = useListing(id);
  return (
    <EditorLoader title={t("editor.editTitle")} query={query}>
      {(listing) => <ListingForm id={id} defaultValues={toFormValues(listing, locale)} />}
    </EditorLoader>
  );
}
