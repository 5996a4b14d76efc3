import { useQuery } from "@tanstack/react-query";
import { useDeferredValue, useMemo, useState } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { searchCities } from "../rules/location/citySearch";
import { changeLocation } from "../store/sky/skyThunks";
import { navigateBack } from "./navigation";

export function useCityController() {
  const dispatch = useDispatch();
  const { readCityIndex } = useServices();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  // gcTime 0 releases the index when the screen closes.
  const indexQuery = useQuery({
    queryKey: ["cityIndex"],
    queryFn: readCityIndex,
    staleTime: Infinity,
    gcTime: 0,
  });
  const cityIndex = indexQuery.data;
  const cities = useMemo(
    () => searchCities(cityIndex ?? "", deferredQuery),
    [cityIndex, deferredQuery],
  );

  function chooseCity(manualCity) {
    dispatch(changeLocation({ locationMode: "manual", manualCity, deviceLocation: null }));
    navigateBack("/sky");
  }

  return {
    query,
    cities,
    hasLoadError: indexQuery.isError,
    hasNoMatch: indexQuery.isSuccess && cities.length === 0 && deferredQuery.trim().length > 1,
    changeQuery: setQuery,
    reloadIndex: () => indexQuery.refetch(),
    chooseCity,
  };
}
