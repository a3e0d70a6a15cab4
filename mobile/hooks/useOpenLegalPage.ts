import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";

import { useErrorToast } from "./useOverlays";

export function useOpenLegalPage(): (page: "rules" | "privacy") => void {
  const { apiUrl, links } = useServices();
  const { language } = useLocale();
  const showErrorToast = useErrorToast();
  return (page) =>
    void links.openWebPage(`${apiUrl}/${page}?lang=${language}`).catch(showErrorToast);
}
